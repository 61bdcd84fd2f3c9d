import { expect, type Page } from '@playwright/test';
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { REPOSITORY_ROOT } from '../../../dev/scripts/commands';
import type { Account } from './Account';
import { API_URL } from './addresses';
import { t } from './translate';

/** The worker loads the model, and the app polls every 5 seconds. */
export const JOB_TIMEOUT_MS = 60_000;

type MediaName =
  | `${'clean_squats' | 'shallow_squats' | 'empty_room'}.webm`
  | `photo_${'before' | 'middle' | 'after'}.jpg`;

interface MediaFile {
  name: string;
  mimeType: string;
  buffer: Buffer<ArrayBuffer>;
}

const filesByName = new Map<MediaName, MediaFile>();

/** Draws a video or photo of the synthetic lifter in server/dev, once per test process. */
export async function generateMedia(name: MediaName): Promise<MediaFile> {
  const cachedFile = filesByName.get(name);
  if (cachedFile) return cachedFile;

  const directory = await mkdtemp(path.join(tmpdir(), 'ironline-media-'));
  const outputPath = path.join(directory, name);
  await promisify(execFile)(
    'poetry',
    ['run', 'python', '-m', 'dev.synthetic_lifter', path.parse(name).name, outputPath],
    { cwd: path.join(REPOSITORY_ROOT, 'server') },
  );
  const mimeType = name.endsWith('.webm') ? 'video/webm' : 'image/jpeg';
  const file = { name, mimeType, buffer: await readFile(outputPath) };
  await rm(directory, { recursive: true });
  filesByName.set(name, file);
  return file;
}

/** Uploads through the API and waits until the worker has analyzed the file. */
export async function seedMedia(
  account: Account,
  name: MediaName,
  fields: { date: string } | { exerciseId: string },
): Promise<void> {
  const body = new FormData();
  body.append('file', new Blob([(await generateMedia(name)).buffer]), name);
  for (const [fieldName, value] of Object.entries(fields)) body.append(fieldName, value);
  const response = await fetch(`${API_URL}/${'date' in fields ? 'photos' : 'formchecks'}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${account.session.token}` },
    body,
  });
  expect(response.status).toBe(201);
  const { job } = (await response.json()) as { job: { id: string } };
  await expect
    .poll(() => account.request('GET', `/jobs/${job.id}`), { timeout: JOB_TIMEOUT_MS })
    .toMatchObject({ status: 'done' });
}

export async function openFromProfile(page: Page, feature: 'photos' | 'formChecks'): Promise<void> {
  await page.getByTestId('tab-Profile').click();
  await page.getByRole('button', { name: t(`profile.${feature}`) }).click();
}
