import { useState } from 'react';
import { useExclusiveTask } from '@/components/use-exclusive-task';
import { waitForFrame } from '@/components/wait-for-frame';
import type { ImportKind } from '@/domain/import/columns';
import { MAX_FILE_BYTES, readTable, type FileError, type Table } from '@/domain/import/read-table';
import { useServices } from '@/services/services';

/** Has neither `table` nor `error` while it is being read. */
interface ImportFile {
  name?: string;
  table?: Table;
  error?: FileError;
}

export function useImportFile(kind: ImportKind) {
  const { documents } = useServices();
  const [file, setFile] = useState<ImportFile>();
  // The native picker rejects a second request while it is open.
  const runExclusively = useExclusiveTask();

  async function pickFile(): Promise<void> {
    try {
      const pickedFile = await documents.pickFile();
      if (!pickedFile) return;
      const { name, byteCount } = pickedFile;
      if (byteCount > MAX_FILE_BYTES) return setFile({ name, error: { code: 'tooLarge' } });
      setFile({ name });
      const [bytes] = await Promise.all([pickedFile.readBytes(), waitForFrame()]);
      const result = readTable(bytes, kind);
      // `currentFile` is undefined when the user cancelled during the read.
      setFile((currentFile) => currentFile && { name, ...result });
    } catch {
      setFile({ error: { code: 'unreadable' } });
    }
  }

  return { file, pickFile: () => runExclusively(pickFile), clearFile: () => setFile(undefined) };
}
