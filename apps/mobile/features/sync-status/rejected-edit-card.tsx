import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldError } from '@/api/types';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { useConfirmation } from '@/components/overlays/confirmation';
import { Text } from '@/components/text';
import { useSession } from '@/features/session/session-context';
import type { RejectedEdit } from '@/store/sync-selectors';
import { getEditorHref, type DescriptionContext } from './describe-record';
import { findFieldLabel } from './record-differences';
import { RecordHeading } from './record-heading';
import { reportResolution } from './report-resolution';

function describeRejection(errors: FieldError[], t: TFunction): string {
  const reasons = errors.map(({ field: fieldName, code }) => {
    if (code === 'clock_ahead') return t('sync.rejected.reasons.clock_ahead');
    const field = findFieldLabel(fieldName, t);
    return field ? t(`sync.rejected.reasons.${code}`, { field }) : t('sync.rejected.reasons.unknown');
  });
  return [...new Set(reasons)].join('\n') || t('sync.rejected.reasons.unknown');
}

export function RejectedEditCard({ edit, context }: { edit: RejectedEdit; context: DescriptionContext }) {
  const { t } = useTranslation();
  const session = useSession();
  const requestConfirmation = useConfirmation();
  const { recordType, record, errors } = edit;

  function retryEdit(): void {
    reportResolution(session.retryRejectedEdit(recordType, record.id), t);
  }

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('sync.rejected.discardTitle'),
      message: t('sync.rejected.discardMessage'),
      confirmLabel: t('sync.rejected.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    reportResolution(session.discardRejectedEdit(recordType, record.id), t, t('sync.rejected.discarded'));
  }

  return (
    <Card testID="rejected-edit">
      <RecordHeading change={edit} context={context} icon={CircleAlert} tone="error" />
      <Text variant="label" color="error">
        {describeRejection(errors, t)}
      </Text>
      {!record.deleted && (
        <Button variant="tonal" label={t('common.edit')} onPress={() => router.navigate(getEditorHref(edit))} />
      )}
      <View style={styles.secondaryActions}>
        <Button variant="text" label={t('common.retry')} onPress={retryEdit} />
        <Button variant="destructiveText" label={t('sync.rejected.discard')} onPress={confirmDiscard} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  secondaryActions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around', marginVertical: -6 },
});
