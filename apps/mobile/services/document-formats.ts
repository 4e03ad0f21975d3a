export const MIME_TYPES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
} as const;

export type FileExtension = keyof typeof MIME_TYPES;

/** In points. Android accepts only integers. */
export const A4_PAGE = { width: 595, height: 842, margin: 40 } as const;

/** At 3 bytes a character, this stays below the file systems' limit of 255 bytes. */
const MAX_BASE_NAME_LENGTH = 80;

/** Keeps Latin letters, digits and spaces, so that user text can add no path segment or reserved character. */
export function buildFileName(baseName: string, extension: FileExtension): string {
  const safeName = baseName
    .replace(/[^0-9A-Za-zÀ-ÖØ-öø-ɏḀ-ỿ ]+/g, '-')
    .slice(0, MAX_BASE_NAME_LENGTH)
    .replace(/^[ -]+|[ -]+$/g, '');
  return `${safeName || 'Siloplan'}.${extension}`;
}
