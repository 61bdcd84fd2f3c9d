import { expect, type Locator, type Page } from '@playwright/test';

import { CATALOG_EXERCISES } from '../../../src/domain/exercises/catalog';
import { openLog } from './logActions';
import { t } from './translate';

/** Drives the logging screens. Rows are addressed by their index on the exercise screen. */
export class WorkoutPage {
  constructor(private readonly page: Page) {}

  getButton(name: string): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  /** Screens further down the stack stay in the document, so only visible text counts. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).first();
  }

  getSetRow(index: number): Locator {
    return this.page.getByTestId('set-row').nth(index);
  }

  getCheckbox(index: number): Locator {
    return this.getSetRow(index).getByRole('checkbox');
  }

  getInput(index: number, field: 'weight' | 'reps'): Locator {
    return this.getSetRow(index)
      .getByRole('textbox')
      .nth(field === 'weight' ? 0 : 1);
  }

  getOptionsButton(index: number): Locator {
    return this.getSetRow(index).getByRole('button');
  }

  async startEmpty(): Promise<void> {
    await this.page.getByTestId('tab-Log').click();
    await this.getButton(t('history.startEmpty')).click();
  }

  async startRoutine(name: string): Promise<void> {
    await this.page.getByTestId('tab-Log').click();
    await this.getButton(t('workout.startExercise', { name })).click();
  }

  async openExercise(index: number): Promise<void> {
    await this.page.getByTestId('exercise-row').nth(index).click();
  }

  async pickExercise(exerciseId: string): Promise<void> {
    const name = CATALOG_EXERCISES.find(({ id }) => id === exerciseId)?.name ?? exerciseId;
    await this.page.getByRole('searchbox', { name: t('exercises.search') }).fill(name);
    await this.page.getByTestId(`exercise-${exerciseId}`).first().click();
  }

  async addExercise(exerciseId: string): Promise<void> {
    await this.getButton(t('workout.addExercise')).click();
    await this.pickExercise(exerciseId);
    await this.page.getByTestId('add-selected-exercises').click();
  }

  async typeSet(index: number, weight: string, reps: string): Promise<void> {
    await this.getInput(index, 'weight').fill(weight);
    await this.getInput(index, 'reps').fill(reps);
  }

  async tickSet(index: number): Promise<void> {
    await this.getCheckbox(index).click();
    await expect(this.getCheckbox(index)).toBeChecked();
  }

  async logSet(index: number, weight: string, reps: string): Promise<void> {
    await this.typeSet(index, weight, reps);
    await this.tickSet(index);
  }

  async removeSet(index: number): Promise<void> {
    await this.getOptionsButton(index).click();
    await this.getButton(t('workout.set.remove')).click();
  }

  /** Saves the workout in progress, and waits until the summary's badges have played. */
  async finish(): Promise<void> {
    await this.getButton(t('workout.finish.action')).click();
    await this.getButton(t('workout.finish.save')).click();
    await expect(this.getText(t('workout.summary.title'))).toBeVisible();
  }

  async openHistory(): Promise<void> {
    await openLog(this.page, 'history');
  }

  async openLatestWorkout(): Promise<void> {
    await this.openHistory();
    await this.page.getByTestId('workout-card').filter({ visible: true }).first().click();
  }
}
