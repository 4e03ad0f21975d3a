import * as Haptics from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import type { RecordEdit, RecordType, Settings } from '@/api/records';
import { useConfirmation } from '@/components/overlays/confirmation';
import { showToast } from '@/components/overlays/toast';
import { useSession } from '@/features/session/session-context';
import { useLanguage } from '@/i18n/use-formatter';
import { selectSettings } from '@/store/selectors/settings';

interface DeleteRequest {
  recordType: RecordType;
  id: string;
  title: string;
  /** Counts what the delete removes. */
  message: string;
  deletedMessage: string;
  /** Runs after the confirmation and before the delete, to leave the record's screen. */
  onConfirmed?: () => void;
}

/** The writes that screens make, with their feedback. */
export function useRecordActions() {
  const { t } = useTranslation();
  const language = useLanguage();
  const session = useSession();
  const requestConfirmation = useConfirmation();

  function showSaveError(): void {
    showToast({ message: t('common.saveFailed'), isError: true });
  }

  /** Shows `savedMessage` once the edits are stored. Rejects after a failed write, for a form to show the error. */
  async function saveRecords(edits: RecordEdit[], savedMessage?: string): Promise<void> {
    await session.saveRecords(edits);
    void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);
    if (savedMessage) showToast({ message: savedMessage });
  }

  /** For a save outside a form, such as a switch: a failed write becomes a toast. */
  function saveRecordsInBackground(edits: RecordEdit[], savedMessage?: string): void {
    saveRecords(edits, savedMessage).catch(showSaveError);
  }

  /** Asks, deletes the record, and offers Undo. */
  async function confirmDelete({ recordType, id, title, message, deletedMessage, onConfirmed }: DeleteRequest) {
    if (!(await requestConfirmation({ title, message, confirmLabel: t('common.delete'), isDestructive: true }))) return;
    onConfirmed?.();
    const undoDelete = () =>
      session.restoreRecord(recordType, id).then(() => showToast({ message: t('common.restored') }), showSaveError);
    const action = { label: t('common.undo'), onPress: undoDelete };
    await session
      .deleteRecord(recordType, id)
      .then(() => showToast({ message: deletedMessage, action }), showSaveError);
  }

  /** The settings record has the user's id, so two offline phones cannot create two. */
  function buildSettingsEdit(changes: Partial<Pick<Settings, 'language' | 'activeSeasonId'>>): RecordEdit {
    const settings = selectSettings(session.store.getState());
    return { recordType: 'settings', record: { id: session.userId, language, ...settings, ...changes } };
  }

  return { saveRecords, saveRecordsInBackground, confirmDelete, buildSettingsEdit };
}
