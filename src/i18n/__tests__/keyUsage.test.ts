import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { englishKeys } from '../../../test/support/localeFiles';

const REPOSITORY_ROOT = path.join(__dirname, '../../..');

function readSources(directory: string, fileNamePattern: RegExp): string {
  const root = path.join(REPOSITORY_ROOT, directory);
  return readdirSync(root, { recursive: true, encoding: 'utf8' })
    .filter((name) => fileNamePattern.test(name) && !name.includes('__tests__'))
    .map((name) => readFileSync(path.join(root, name), 'utf8'))
    .join('\n');
}

const appSource = readSources('src', /\.tsx?$/);
const configSource = readFileSync(path.join(REPOSITORY_ROOT, 'app.config.js'), 'utf8');
const serverSource = readSources('server/ironline', /\.py$/);

/** Matches the keys that a template such as `terms.unit.${unit}` can produce. */
const templatePatterns = [...appSource.matchAll(/`(\w+\.(?:[\w.]|\$\{[^}]+\})+)`/g)].map(
  ([, template = '']) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '\\w+')}$`),
);

function isKeyUsed(key: string): boolean {
  const errorCode = /(?:^|\.)errors\.(\w+)$/.exec(key)?.[1];
  if (errorCode)
    return serverSource.includes(`"${errorCode}"`) || appSource.includes(`'${errorCode}'`);
  return (
    appSource.includes(`'${key}'`) ||
    appSource.includes(`"${key}"`) ||
    configSource.includes(key) ||
    templatePatterns.some((pattern) => pattern.test(key))
  );
}

test('every English key is used', () => {
  expect(englishKeys.filter((key) => !isKeyUsed(key))).toEqual([]);
});

test('each error code has one text', () => {
  const codes = englishKeys.flatMap((key) => /^(?:\w+\.)?errors\.(\w+)$/.exec(key)?.[1] ?? []);

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
