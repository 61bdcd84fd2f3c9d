import { type Page, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { openSettings, pressButton } from './accountActions';
import { t } from './translate';

/** Exports the account from any tab, and returns the text of `fileName` in the archive. */
export async function downloadExportFile(page: Page, fileName: string): Promise<string> {
  await openSettings(page, 'Export');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, t('export.action')),
  ]);
  const outputDirectory = test.info().outputPath('export');
  const unzipArguments = ['-m', 'zipfile', '--extract', await download.path(), outputDirectory];
  execFileSync('poetry', ['-C', 'server', 'run', 'python', ...unzipArguments]);
  return readFileSync(path.join(outputDirectory, fileName), 'utf8');
}
