import type { Locator, Page } from '@playwright/test';

import { addDaysToDate, toLocalDate } from '../../../src/domain/dates';
import type { TabRoutes } from '../../../src/navigation/routes';
import { expect, t } from './fixtures';

export type Segment = NonNullable<TabRoutes['Analytics']>['segment'];

export function getDateDaysAgo(dayCount: number): string {
  return addDaysToDate(toLocalDate(Date.now()), -dayCount);
}

export async function openSegment(page: Page, segment: Segment): Promise<void> {
  await page.getByTestId('tab-Analytics').click();
  await page.getByRole('tab', { name: t(`analytics.segment.${segment}`), exact: true }).click();
}

export async function openBodyLog(page: Page): Promise<void> {
  await page.getByTestId('tab-Profile').click();
  await page.getByTestId('open-BodyLog').click();
}

/** Adds an entry from the Body segment. Without a `date`, the form's default applies. */
export async function addWeighIn(page: Page, weight: string, date?: string): Promise<void> {
  await page.getByTestId('add-body-entry').click();
  const weightField = page.getByRole('textbox', { name: t('body.bodyweight') });
  await weightField.fill(weight);
  if (date) await page.getByLabel(t('common.date'), { exact: true }).fill(date);
  await page.getByRole('button', { name: t('common.save') }).click();
  await expect(weightField).toBeHidden();
}

/** Drags across `chart` at half its height, to `fraction` of its width. */
export async function dragAcrossChart(chart: Locator, fraction: number): Promise<void> {
  await chart.scrollIntoViewIfNeeded();
  const { x, y, width, height } = (await chart.boundingBox())!;
  const { mouse } = chart.page();
  await mouse.move(x + width / 4, y + height / 2);
  await mouse.down();
  await mouse.move(x + width * fraction, y + height / 2, { steps: 6 });
  await mouse.up();
}
