import { type FormikContextType, useFormik } from 'formik';
import { useState } from 'react';

import { DEFAULT_WEEKLY_DAY_COUNT } from '../../../domain/streak';
import type { Profile } from '../../../domain/types';
import { getDefaultUnit } from '../../../domain/defaultUnit';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { saveProfile } from '../../../store/profile/thunks';
import { parsePersonalValues, type PersonalValues, usePersonalSchema } from '../../settings';

/** The language comes first, because a change of layout direction reloads the app. */
export const STEPS = ['locale', 'personal', 'experience', 'mode', 'gym'] as const;
export type Step = (typeof STEPS)[number];

export type OnboardingValues = PersonalValues &
  Pick<Profile, 'experience' | 'units' | 'mode' | 'preferredWeeklyDayCount'>;

interface OnboardingForm {
  /** Submitting validates the current step and opens the next. The last one saves the profile. */
  form: FormikContextType<OnboardingValues>;
  step: Step;
  openPreviousStep: () => void;
}

export function useOnboardingForm(): OnboardingForm {
  const dispatch = useAppDispatch();
  const { locale } = useServices();
  const language = useLanguage();
  const personalSchema = usePersonalSchema();
  const [step, setStep] = useState<Step>(STEPS[0]);
  const stepIndex = STEPS.indexOf(step);

  const form = useFormik<OnboardingValues>({
    initialValues: {
      units: getDefaultUnit(locale.getLanguageTags()[0] ?? ''),
      displayName: '',
      sex: null,
      birthYear: '',
      experience: 'beginner',
      mode: 'consistency',
      preferredWeeklyDayCount: DEFAULT_WEEKLY_DAY_COUNT,
    },
    validationSchema: step === 'personal' ? personalSchema : undefined,
    onSubmit: async (values, { setTouched }) => {
      const nextStep = STEPS[stepIndex + 1];
      if (nextStep) {
        await setTouched({}, false);
        setStep(nextStep);
        return;
      }
      await dispatch(
        saveProfile({ ...values, ...parsePersonalValues(values), language: language.code }),
      );
    },
  });

  return { form, step, openPreviousStep: () => setStep(STEPS[stepIndex - 1] ?? step) };
}
