/** Generates the API client and the validation limits from server/openapi.json. */
import { readFile, writeFile } from 'node:fs/promises';

import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { format, resolveConfig } from 'prettier';

const OPENAPI_PATH = 'server/openapi.json';
const CLIENT_PATH = 'src/api/api.generated.ts';
const LIMITS_PATH = 'src/domain/limits.generated.ts';
const HEADER = `// Generated from ${OPENAPI_PATH} by \`npm run generate\`. Do not edit.\n\n`;

type LimitEntry = [name: string, range: { min: number; max: number }];

/** Returns the entries of every `x-limits` extension in `node`, at any depth. */
function collectLimits(node: unknown): LimitEntry[] {
  if (typeof node !== 'object' || node === null) return [];
  return Object.entries(node).flatMap(([key, value]) =>
    key === 'x-limits'
      ? Object.entries(value as Record<string, LimitEntry[1]>)
      : collectLimits(value),
  );
}

function renderLimits(document: unknown): string {
  const rangesByName = new Map<string, string>();
  for (const [name, { min, max }] of collectLimits(document)) {
    const range = `{ min: ${min}, max: ${max} }`;
    const previousRange = rangesByName.get(name) ?? range;
    if (previousRange !== range) {
      throw new Error(`Limit ${name} is declared as both ${previousRange} and ${range}`);
    }
    rangesByName.set(name, range);
  }
  const properties = [...rangesByName].map(([name, range]) => `${name}: ${range},`).sort();
  return `/** Inclusive bounds of a number, or of the length of a text or list. */
    export const LIMITS = {\n${properties.join('\n')}\n};`;
}

async function renderClient(): Promise<string> {
  const source = await generateEndpoints({
    schemaFile: OPENAPI_PATH,
    apiFile: './baseApi',
    apiImport: 'baseApi',
    exportName: 'api',
    hooks: { queries: true, lazyQueries: true, mutations: true },
    tag: true,
    encodePathParams: true,
    useUnknown: true,
  });
  if (!source) throw new Error(`No client was generated from ${OPENAPI_PATH}`);
  return source;
}

async function writeSource(path: string, source: string): Promise<void> {
  const options = { ...(await resolveConfig(path)), filepath: path };
  await writeFile(path, await format(HEADER + source, options));
}

async function main(): Promise<void> {
  const document: unknown = JSON.parse(await readFile(OPENAPI_PATH, 'utf8'));
  await writeSource(LIMITS_PATH, renderLimits(document));
  await writeSource(CLIENT_PATH, await renderClient());
}

void main();
