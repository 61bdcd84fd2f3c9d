import type { Page } from '@playwright/test';

import { FULL_SLEEP_HOURS, type RecoveryInput } from '../../../src/domain/readiness';
import { pressButton } from './accountActions';
import { t } from './fixtures';

/** Fills in and saves the open check-in form, whose sleep must still be at its default. */
export async function answerCheckin(page: Page, input: RecoveryInput): Promise<void> {
  for (let hours = FULL_SLEEP_HOURS; hours > input.sleepHours; hours -= 0.5) {
    await pressButton(page, t('common.decrease', { label: t('recovery.factor.sleepHours') }));
  }
  await page.getByTestId(`sleepQuality-${input.sleepQuality}`).click();
  await page.getByTestId(`soreness-${input.soreness}`).click();
  await pressButton(page, t('recovery.seePlan'));
}
