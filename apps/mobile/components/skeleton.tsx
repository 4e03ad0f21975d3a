import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { Card } from './card';

/** Placeholder list cards, shown while a screen's first data loads. */
export function SkeletonCards({ cardCount = 3 }: { cardCount?: number }) {
  const { t } = useTranslation();
  const fill = { backgroundColor: useAppTheme().colors.surfaceVariant };
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.cards}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <View style={styles.header}>
            <View style={[styles.tile, fill]} />
            <View style={styles.lines}>
              <View style={[styles.titleLine, fill]} />
              <View style={[styles.subtitleLine, fill]} />
            </View>
          </View>
          <View style={[styles.body, fill]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  tile: { width: 40, height: 40, borderRadius: radius.tile },
  lines: { flex: 1, gap: spacing.sm },
  titleLine: { width: '60%', height: 14, borderRadius: radius.full },
  subtitleLine: { width: '35%', height: 10, borderRadius: radius.full },
  body: { height: 52, borderRadius: radius.tile },
});
