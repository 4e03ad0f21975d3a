import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { A4_PAGE, buildFileName, MIME_TYPES, type FileExtension } from './document-formats';

export interface SharedFile {
  /** The file name without its extension. It may contain user text. */
  baseName: string;
  extension: FileExtension;
  /** A string is written as UTF-8. */
  content: string | Uint8Array<ArrayBuffer>;
}

export interface SharedPdf {
  baseName: string;
  /** Must set `A4_PAGE.margin` in an `@page` rule, because Android ignores the `margins` option. */
  html: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

/** Both share methods resolve when the share sheet closes, whether or not the user chose a target. */
export interface Documents {
  shareFile(file: SharedFile): Promise<void>;
  sharePdf(pdf: SharedPdf): Promise<void>;
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Deletes the copies that sharing and picking have left on the phone. */
  deleteCachedFiles(): Promise<void>;
}

// Android's providers report CSV as text/csv, text/comma-separated-values, text/plain or one of the next three types.
// Workbooks are selectable so that the caller can explain how to save them as CSV.
const PICKER_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/octet-stream',
  MIME_TYPES.xlsx,
];

function ensureCacheDirectory(): Directory {
  const directory = new Directory(Paths.cache, 'documents');
  directory.create({ idempotent: true });
  return directory;
}

export const nativeDocuments: Documents = {
  // A shared file stays in the cache directory, because an Android target can read it after the sheet closes.
  async shareFile({ baseName, extension, content }) {
    const file = new File(ensureCacheDirectory(), buildFileName(baseName, extension));
    file.write(content);
    await shareAsync(file.uri, { mimeType: MIME_TYPES[extension] });
  },

  async sharePdf({ baseName, html }) {
    const { width, height, margin } = A4_PAGE;
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android's WebView applies the system font scale to the document.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    const file = new File(ensureCacheDirectory(), buildFileName(baseName, 'pdf'));
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: MIME_TYPES.pdf });
  },

  async pickFile() {
    const asset = (await getDocumentAsync({ type: PICKER_MIME_TYPES })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    await file.move(ensureCacheDirectory(), { overwrite: true });
    // Some Android providers omit asset.size, so the size is read from the cached copy.
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  deleteCachedFiles: async () => ensureCacheDirectory().delete(),
};
