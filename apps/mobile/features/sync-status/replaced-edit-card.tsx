import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { FieldRow } from '@/components/forms/field-layout';
import { Text } from '@/components/text';
import { useSession } from '@/features/session/session-context';
import type { ReplacedEdit } from '@/store/sync-selectors';
import { tones, type Tone } from '@/theme/colors';
import { useAppTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import type { DescriptionContext } from './describe-record';
import { listDifferences } from './record-differences';
import { RecordHeading } from './record-heading';
import { reportResolution } from './report-resolution';

export function ReplacedEditCard({ edit, context }: { edit: ReplacedEdit; context: DescriptionContext }) {
  const { t } = useTranslation();
  const session = useSession();
  const { recordType, record, currentRecord } = edit;
  const differences = listDifferences(record, currentRecord, context);

  function restoreEdit(): void {
    reportResolution(session.restoreReplacedEdit(recordType, record.id), t, t('sync.replaced.restored'));
  }

  function dismissEdit(): void {
    reportResolution(session.dismissReplacedEdit(recordType, record.id), t);
  }

  return (
    <Card testID="replaced-edit">
      <RecordHeading change={edit} context={context} icon={Smartphone} tone="warning" />
      {differences.map(({ label, localValue, remoteValue }) => (
        <View key={label} accessible style={styles.difference}>
          <Text variant="label">{label}</Text>
          <View style={styles.versions}>
            <VersionTile tone="warning" label={t('sync.replaced.local')} value={localValue} />
            <VersionTile tone="info" label={t('sync.replaced.remote')} value={remoteValue} />
          </View>
        </View>
      ))}
      {differences.length === 0 && <Text color="onSurfaceVariant">{t('sync.replaced.identical')}</Text>}
      <FieldRow minColumnWidth={145}>
        <Button variant="outlined" label={t('sync.replaced.restore')} onPress={restoreEdit} />
        <Button variant="outlined" label={t('sync.replaced.dismiss')} onPress={dismissEdit} />
      </FieldRow>
    </Card>
  );
}

/** Unlike a metric tile it wraps, because a value can be a long note. Two tiles stack when either needs the width. */
function VersionTile({ tone, label, value }: { tone: Tone; label: string; value: string }) {
  const { colors } = useAppTheme();
  const { container, content } = tones[tone];
  return (
    <View style={[styles.version, { backgroundColor: colors[container] }]}>
      <Text variant="caption" color={content}>
        {label}
      </Text>
      <Text variant="bodyStrong" color={content}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  difference: { gap: 6 },
  versions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: spacing.sm },
  version: {
    minWidth: '48%',
    maxWidth: '100%',
    flexGrow: 1,
    paddingHorizontal: 10,
    paddingVertical: spacing.sm,
    borderRadius: radius.tile,
  },
});
