import { useState } from 'react';

import {
  ImportError,
  type AmbiguousDatesProblem,
  type ImportProblem,
  type UnknownColumnsProblem,
} from '../../../domain/import/ImportError';
import { MAX_FILE_MEGABYTES, parseWorkoutCsvInSteps } from '../../../domain/import/parseWorkoutCsv';
import type { ImportPlan } from '../../../domain/import/planImport';
import type { ParsedFile, ParseOptions } from '../../../domain/import/types';
import { useServices } from '../../../services/ServicesContext';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { runInSteps } from '../../../store/import/runInSteps';
import { saveImport } from '../../../store/import/thunks';
import { selectUnits } from '../../../store/rows/selectors';

const MAX_FILE_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;

type Question = UnknownColumnsProblem | AmbiguousDatesProblem;

export type ImportFailure =
  Exclude<ImportProblem, Question>['code'] | 'too_large' | 'unreadable' | 'not_saved';

/** A picked file, and what the user has answered about it so far. */
export interface ImportFile {
  name: string;
  text: string;
  answers: Partial<ParseOptions>;
}

type ImportStep =
  | { name: 'start'; failure?: ImportFailure }
  | { name: 'reading' | 'saving'; fraction: number }
  | { name: 'columns'; file: ImportFile; problem: UnknownColumnsProblem }
  | { name: 'dates'; file: ImportFile; problem: AmbiguousDatesProblem }
  | { name: 'unit' | 'preview'; file: ImportFile; parsed: ParsedFile }
  | { name: 'done'; plan: ImportPlan };

interface ImportFlow {
  step: ImportStep;
  pickFile(): Promise<void>;
  /** Parses `file` with `answers` added to its earlier ones. */
  readFile(file: ImportFile, answers: Partial<ParseOptions>): Promise<void>;
  savePlan(plan: ImportPlan): Promise<void>;
  restart(): void;
}

function getStepForProblem(problem: ImportProblem, file: ImportFile): ImportStep {
  if (problem.code === 'unknown_columns') return { name: 'columns', file, problem };
  if (problem.code === 'ambiguous_dates') return { name: 'dates', file, problem };
  return { name: 'start', failure: problem.code };
}

export function useImportFlow(): ImportFlow {
  const { documents } = useServices();
  const dispatch = useAppDispatch();
  const units = useAppSelector(selectUnits);
  const today = useAppSelector(selectToday);
  const [step, setStep] = useState<ImportStep>({ name: 'start' });

  async function readFile(earlierFile: ImportFile, answers: Partial<ParseOptions>): Promise<void> {
    const file = { ...earlierFile, answers: { ...earlierFile.answers, ...answers } };
    try {
      const steps = parseWorkoutCsvInSteps(file.text, {
        ...file.answers,
        fallbackUnit: file.answers.fallbackUnit ?? units,
        today,
      });
      const parsed = await runInSteps(steps, (fraction) => setStep({ name: 'reading', fraction }));
      const isUnitUnknown = parsed.usesFallbackUnit && file.answers.fallbackUnit === undefined;
      setStep({
        name: isUnitUnknown && parsed.workouts.length > 0 ? 'unit' : 'preview',
        file,
        parsed,
      });
    } catch (error) {
      if (!(error instanceof ImportError)) throw error;
      setStep(getStepForProblem(error.problem, file));
    }
  }

  async function pickFile(): Promise<void> {
    try {
      const document = await documents.pickDocument();
      if (document === null) return;
      if (document.byteCount > MAX_FILE_BYTE_COUNT) {
        setStep({ name: 'start', failure: 'too_large' });
        return;
      }
      setStep({ name: 'reading', fraction: 0 });
      await readFile({ name: document.name, text: await document.readText(), answers: {} }, {});
    } catch {
      setStep({ name: 'start', failure: 'unreadable' });
    }
  }

  async function savePlan(plan: ImportPlan): Promise<void> {
    setStep({ name: 'saving', fraction: 0 });
    const isSaved = await dispatch(
      saveImport(plan, (fraction) => setStep({ name: 'saving', fraction })),
    );
    setStep(isSaved ? { name: 'done', plan } : { name: 'start', failure: 'not_saved' });
  }

  return { step, pickFile, readFile, savePlan, restart: () => setStep({ name: 'start' }) };
}
