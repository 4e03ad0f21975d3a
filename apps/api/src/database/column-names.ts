export function toSnakeCase(name: string): string {
  return name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Renames the keys of `fields` to their column names. */
export function toRow(fields: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(fields).map(([fieldName, value]) => [toSnakeCase(fieldName), value]));
}

/** Builds a select list that returns each column under its field name. */
export function toColumnAliases<Entity>(fieldNames: (keyof Entity & string)[]): Record<string, string> {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, toSnakeCase(fieldName)]));
}
