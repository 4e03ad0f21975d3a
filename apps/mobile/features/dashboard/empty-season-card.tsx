import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import Sprout from 'lucide-react-native/icons/sprout';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon-tile';
import { LandscapeIllustration } from '@/components/landscape-illustration';
import { ListRow } from '@/components/list-row';
import { Text } from '@/components/text';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import { selectHasPlans } from '@/store/selectors/plans';
import { spacing } from '@/theme/tokens';

const STEPS = [
  { name: 'plan', icon: Sprout, tone: 'primary' },
  { name: 'budget', icon: Calculator, tone: 'info' },
  { name: 'contract', icon: FilePenLine, tone: 'warning' },
] as const;

export function EmptySeasonCard() {
  const { t } = useTranslation();
  const hasPlansInOtherSeasons = useScreenSelector(selectHasPlans);
  return (
    <Card style={styles.card}>
      <LandscapeIllustration />
      <View style={styles.content}>
        <Text role="heading" variant="titleLarge">
          {t('dashboard.empty.title')}
        </Text>
        {STEPS.map(({ name, icon, tone }) => (
          <ListRow
            key={name}
            isFlush
            leading={<IconTile icon={icon} tone={tone} />}
            title={t(`dashboard.empty.${name}Title`)}
            subtitle={t(`dashboard.empty.${name}Description`)}
          />
        ))}
        <Button icon={Plus} label={t('dashboard.empty.addPlan')} onPress={() => router.navigate('/plan-editor')} />
        {hasPlansInOtherSeasons && (
          <Button
            variant="outlined"
            icon={CopyPlus}
            label={t('dashboard.empty.startSeason')}
            onPress={() => router.navigate('/start-season')}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  content: { gap: 14, padding: spacing.screenPadding },
});
