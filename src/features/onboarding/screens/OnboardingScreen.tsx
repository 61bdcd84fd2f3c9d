import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { PageIntro } from '../../../components/common/PageIntro';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Screen } from '../../../components/common/Screen';
import { useAndroidBack } from '../../../components/common/useAndroidBack';
import { colors, spacing } from '../../../constants/theme';
import { SignOutButton } from '../../account';
import { StepFields } from '../components/StepFields';
import { STEPS, useOnboardingForm } from '../hooks/useOnboardingForm';

const STEP_ICONS = {
  locale: 'hand-wave-outline',
  personal: 'account-outline',
  experience: 'weight-lifter',
  mode: 'target',
  gym: 'map-marker-outline',
} as const;

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const { form, step, openPreviousStep } = useOnboardingForm();
  const stepNumber = STEPS.indexOf(step) + 1;
  const isFirstStep = stepNumber === 1;
  const isLastStep = stepNumber === STEPS.length;
  useAndroidBack(!isFirstStep, openPreviousStep);

  return (
    <FormikProvider value={form}>
      <Screen
        key={step}
        accentColor={colors.violet}
        header={
          <View style={styles.header}>
            {!isFirstStep && (
              <IconButton icon="arrow-left" label={t('common.back')} onPress={openPreviousStep} />
            )}
            <ProgressBar
              fraction={stepNumber / STEPS.length}
              label={t('onboarding.progress', { number: stepNumber, total: STEPS.length })}
              style={styles.progress}
            />
          </View>
        }
        footer={
          <Button
            label={t(isLastStep ? 'onboarding.finish' : 'common.continue')}
            isLoading={isLastStep && form.isSubmitting}
            onPress={form.handleSubmit}
          />
        }
      >
        <PageIntro
          icon={STEP_ICONS[step]}
          title={t(`onboarding.${step}.title`)}
          message={t(`onboarding.${step}.message`)}
        />
        <StepFields step={step} />
        {isFirstStep && <SignOutButton variant="ghost" />}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
  },
  progress: { flex: 1, height: 6 },
});
