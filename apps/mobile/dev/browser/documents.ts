import { getDocumentAsync } from 'expo-document-picker';
import { buildFileName, MIME_TYPES } from '@/services/document-formats';
import type { Documents } from '@/services/documents';

export const browserDocuments: Documents = {
  async shareFile({ baseName, extension, content }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: MIME_TYPES[extension] }));
    link.download = buildFileName(baseName, extension);
    link.click();
  },

  /** A page cannot write a PDF, so the document opens in a new tab, from which the browser prints it. */
  async sharePdf({ html }) {
    const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    if (!tab) throw new Error('window.open was blocked');
  },

  async pickFile() {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { name: file.name, byteCount: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  /** The page keeps no copies. */
  deleteCachedFiles: async () => undefined,
};
