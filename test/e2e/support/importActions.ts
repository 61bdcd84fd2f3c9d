import type { Page } from '@playwright/test';

import type { WeightUnit } from '../../../src/domain/types';
import { toCsvFile } from '../../builders/csvFiles';
import { pressButton } from './accountActions';
import type { Device } from './Device';
import { t } from './translate';

export async function pickCsv(device: Device, text: string): Promise<void> {
  await device.pickFile(toCsvFile(text), () =>
    pressButton(device.page, t('import.start.chooseFile')),
  );
}

export async function answerUnit(page: Page, unit: WeightUnit): Promise<void> {
  await page.getByRole('radio', { name: t(`import.unit.${unit}`) }).click();
  await pressButton(page, t('common.continue'));
}

/** Goes from the preview through the review of exercises, and waits for the import to finish. */
export async function reviewAndImport(page: Page, workoutCount: number): Promise<void> {
  await pressButton(page, t('import.preview.review'));
  await pressButton(page, t('import.preview.import', { count: workoutCount }));
  await page
    .getByText(t('import.done.heading', { count: workoutCount }))
    .waitFor({ timeout: 60_000 });
}
