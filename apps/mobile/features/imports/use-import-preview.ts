import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import type { RecordEdit } from '@/api/records';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { waitForFrame } from '@/components/wait-for-frame';
import { buildPreview, type ParsedTable } from '@/domain/import/parse-table';
import { useRecordActions } from '@/features/records/use-record-actions';
import { useScreenSelector } from '@/features/records/use-screen-selector';
import type { ImportDefinition } from './import-definitions';
import type { ImportTarget } from './use-import-target';

/** A failed write leaves `edits` in memory, so the preview keeps the earlier `savedRecords` and a retry reuses the ids. */
interface Submission<Values> {
  status: 'saving' | 'failed';
  savedRecords: readonly Values[];
  edits?: RecordEdit[];
}

export function useImportPreview<Values>(
  parsedTable: ParsedTable<Values>,
  definition: ImportDefinition<Values>,
  target: ImportTarget,
) {
  const { saveRecords } = useRecordActions();
  const [submission, setSubmission] = useState<Submission<Values>>();
  const runExclusively = useExclusiveTask();
  const savedRecords = useScreenSelector(
    (state) => submission?.savedRecords ?? definition.selectSavedRecords(state, target.id),
  );
  const preview = useMemo(
    () => buildPreview(parsedTable, definition.importer, savedRecords),
    [parsedTable, definition, savedRecords],
  );

  function buildEdits(): RecordEdit[] {
    const edits = preview.added.map(({ values }) => definition.buildEdit(values, randomUUID(), target.id));
    return target.creationEdit ? [target.creationEdit, ...edits] : edits;
  }

  function saveAddedRows(savedMessage: string, onSaved: () => void): Promise<void> {
    return runExclusively(async () => {
      setSubmission({ status: 'saving', savedRecords });
      await waitForFrame();
      const edits = submission?.edits ?? buildEdits();
      await saveRecords(edits, savedMessage).then(
        () => {
          onSaved();
          setSubmission(undefined);
        },
        () => setSubmission({ status: 'failed', savedRecords, edits }),
      );
    });
  }

  return { preview, saveStatus: submission?.status, saveAddedRows };
}
