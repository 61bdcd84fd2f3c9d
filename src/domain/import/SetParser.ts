import { LIMITS } from '../limits.generated';
import type { WeightUnit } from '../types';
import { convertToKg } from '../units';
import {
  getCell,
  isUnfinishedStatus,
  parseAmount,
  parseBoolean,
  parseSetKind,
  parseWeight,
  type SetKind,
} from './cells';
import type { Header } from './findHeader';
import { memoizeByText } from './memoizeByText';
import type { ParsedSet, SkippedRow } from './types';
import { findWeightUnit } from './unitNames';

export type Rejection = Omit<SkippedRow, 'lineNumber'>;
type Load = Pick<ParsedSet, 'weightKg' | 'enteredUnit'>;

/** Reads the set in each row of one file. */
export class SetParser {
  usesFallbackUnit = false;

  private readonly parseAmount = memoizeByText(parseAmount);
  private readonly parseBoolean = memoizeByText(parseBoolean);
  private readonly parseSetKind = memoizeByText(parseSetKind);
  private readonly parseWeight = memoizeByText(parseWeight);
  private readonly findWeightUnit = memoizeByText(findWeightUnit);
  private readonly isUnfinishedStatus = memoizeByText(isUnfinishedStatus);

  constructor(
    private readonly header: Header,
    private readonly fallbackUnit: WeightUnit,
  ) {}

  /** Whether the row is a rest timer or a note, which is neither a set nor a loss to report. */
  isAnnotation(cells: string[]): boolean {
    const reps = this.parseAmount(getCell(cells, this.header.columns.reps));
    return reps === 0 && this.getSetKind(cells) === 'annotation';
  }

  /** `earlierSets` are the sets of the same exercise that precede this row in its workout. */
  parseSet(cells: string[], earlierSets: readonly ParsedSet[]): ParsedSet | Rejection {
    const { columns } = this.header;
    const repsText = getCell(cells, columns.reps);
    const reps = this.parseAmount(repsText);
    if (reps === 0) return { reason: 'no_reps', value: getCell(cells, columns.exercise) };
    if (reps === null || !Number.isInteger(reps) || reps > LIMITS.reps.max) {
      return { reason: 'invalid_reps', value: repsText };
    }
    if (this.isUnfinishedStatus(getCell(cells, columns.status))) {
      return { reason: 'not_completed', value: getCell(cells, columns.exercise) };
    }
    const load = this.parseLoad(cells);
    if ('reason' in load) return load;

    const rpe = this.parseAmount(getCell(cells, columns.rpe));
    return {
      reps,
      weightKg: load.weightKg,
      enteredUnit: load.enteredUnit,
      isWarmup: this.isWarmup(cells, earlierSets),
      rpe: rpe !== null && rpe >= LIMITS.rpe.min && rpe <= LIMITS.rpe.max ? rpe : null,
    };
  }

  private getSetKind(cells: string[]): SetKind {
    const { setType, setOrder } = this.header.columns;
    return this.parseSetKind(getCell(cells, setType ?? setOrder));
  }

  private isWarmup(cells: string[], earlierSets: readonly ParsedSet[]): boolean {
    const kind = this.getSetKind(cells);
    if (kind === 'translatedWarmup') return earlierSets.every((set) => set.isWarmup);
    return kind === 'warmup' || this.parseBoolean(getCell(cells, this.header.columns.isWarmup));
  }

  private parseLoad(cells: string[]): Load | Rejection {
    const { columns, weightUnit: headerUnit } = this.header;
    const weightText = getCell(cells, columns.weight);
    const weight = this.parseWeight(weightText);
    if (weight === null) return { reason: 'invalid_weight', value: weightText };

    const unitText = getCell(cells, columns.weightUnit).trim();
    const rowUnit = this.findWeightUnit(unitText);
    const hasLoad = weight.amount > 0;
    if (hasLoad && unitText !== '' && rowUnit === null) {
      return { reason: 'unknown_unit', value: unitText };
    }
    const statedUnit = weight.unit ?? headerUnit ?? rowUnit;
    if (hasLoad && statedUnit === null) this.usesFallbackUnit = true;

    const unit = statedUnit ?? this.fallbackUnit;
    const assistanceKg = this.parseAmount(getCell(cells, columns.assistance)) ?? 0;
    const weightKg = convertToKg(weight.amount, unit) + assistanceKg;
    if (weightKg > LIMITS.weightKg.max) return { reason: 'invalid_weight', value: weightText };
    return {
      weightKg,
      enteredUnit: this.findWeightUnit(getCell(cells, columns.enteredUnit)) ?? unit,
    };
  }
}
