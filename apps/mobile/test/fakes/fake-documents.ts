import { Buffer } from 'node:buffer';
import type { Documents, PickedFile, SharedFile, SharedPdf } from '@/services/documents';

/** Sharing succeeds and the picker is cancelled, until a test overrides a mock. */
export function createFakeDocuments() {
  return {
    shareFile: jest.fn<Promise<void>, [SharedFile]>().mockResolvedValue(),
    sharePdf: jest.fn<Promise<void>, [SharedPdf]>().mockResolvedValue(),
    pickFile: jest.fn<Promise<PickedFile | null>, []>().mockResolvedValue(null),
    deleteCachedFiles: jest.fn<Promise<void>, []>().mockResolvedValue(),
  } satisfies Documents;
}

/** A string `content` is encoded as UTF-8. */
export function buildPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = Uint8Array.from(Buffer.from(content));
  return { name, byteCount: bytes.length, readBytes: async () => bytes };
}
