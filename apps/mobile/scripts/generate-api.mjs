// Writes api/generated/ from the server's openapi.json.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import openapiTS, { astToString } from 'openapi-typescript';

const HEADER = '// Generated from apps/api/openapi.json by `npm run generate:api`. Do not edit.\n\n';
const openApiUrl = new URL('../../api/openapi.json', import.meta.url);
const outputDirectoryUrl = new URL('../api/generated/', import.meta.url);

const keywordsByLimitName = {
  min: 'minimum',
  max: 'maximum',
  maxDecimals: 'x-max-decimals',
  minLength: 'minLength',
  maxLength: 'maxLength',
  maxItems: 'maxItems',
};

/** Maps the values of `object` and drops the undefined results. Returns undefined when none remains. */
function mapDefinedValues(object, mapValue) {
  const entries = Object.entries(object)
    .map(([key, value]) => [key, mapValue(value)])
    .filter(([, value]) => value !== undefined);
  return entries.length > 0 ? Object.fromEntries(entries) : undefined;
}

function getPropertyLimits(property) {
  return mapDefinedValues(keywordsByLimitName, (keyword) => property[keyword]);
}

function formatConstant(name, value) {
  return `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`;
}

const { schemas } = JSON.parse(await readFile(openApiUrl, 'utf8')).components;
const limits = mapDefinedValues(schemas, (schema) => mapDefinedValues(schema.properties ?? {}, getPropertyLimits));
const enumValues = mapDefinedValues(schemas, (schema) => schema.enum);
const recordFieldNames = Object.fromEntries(
  schemas.Change.anyOf.map(({ properties: { recordType, record } }) => [
    recordType.enum[0],
    Object.keys(schemas[record.$ref.split('/').at(-1)].properties),
  ]),
);

await mkdir(outputDirectoryUrl, { recursive: true });
await writeFile(new URL('schema.ts', outputDirectoryUrl), HEADER + astToString(await openapiTS(openApiUrl)));
await writeFile(
  new URL('record-fields.ts', outputDirectoryUrl),
  HEADER + formatConstant('recordFieldNames', recordFieldNames),
);
await writeFile(
  new URL('limits.ts', outputDirectoryUrl),
  `${HEADER}${formatConstant('limits', limits)}\n${formatConstant('enumValues', enumValues)}`,
);
