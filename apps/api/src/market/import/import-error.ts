const MAX_LISTED_ERROR_COUNT = 20;

/** A rejected file, with one line per error. */
export class ImportError extends Error {
  constructor(messages: string[]) {
    const lines = messages.slice(0, MAX_LISTED_ERROR_COUNT);
    if (messages.length > lines.length) lines.push(`... and ${messages.length - lines.length} more`);
    super(['Nothing was imported.', ...lines].join('\n'));
  }
}
