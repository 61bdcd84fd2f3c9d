import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/common/Card';
import { SelectField } from '../../../components/common/forms/SelectField';
import { colors, spacing } from '../../../constants/theme';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/ServicesContext';
import { GymLocationPicker } from '../../gymLocation';
import { changeLanguage, LANGUAGE_OPTIONS } from '../../language';
import {
  ExperienceCards,
  ModeCards,
  PersonalFields,
  useUnitOptions,
  WeeklyTargetRow,
} from '../../settings';
import type { OnboardingValues, Step } from '../hooks/useOnboardingForm';

export function StepFields({ step }: { step: Step }): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const language = useLanguage();
  const unitOptions = useUnitOptions();
  const { values, setValues } = useFormikContext<OnboardingValues>();

  function changeValues(changes: Partial<OnboardingValues>): void {
    void setValues({ ...values, ...changes });
  }

  switch (step) {
    case 'locale':
      return (
        <>
          <SelectField
            label={t('settings.language')}
            options={LANGUAGE_OPTIONS}
            value={language.code}
            onChange={(code) => void changeLanguage(services, code)}
          />
          <SelectField
            label={t('settings.units')}
            options={unitOptions}
            value={values.units}
            onChange={(units) => changeValues({ units })}
          />
        </>
      );
    case 'personal':
      return <PersonalFields />;
    case 'experience':
      return (
        <ExperienceCards
          value={values.experience}
          onChange={(experience) => changeValues({ experience })}
        />
      );
    case 'mode':
      return (
        <>
          <ModeCards value={values.mode} onChange={(mode) => changeValues({ mode })} />
          <Card style={styles.targetCard}>
            <WeeklyTargetRow
              mode={values.mode}
              preferredDayCount={values.preferredWeeklyDayCount}
              onChange={(preferredWeeklyDayCount) => changeValues({ preferredWeeklyDayCount })}
            />
          </Card>
        </>
      );
    case 'gym':
      return <GymLocationPicker />;
  }
}

const styles = StyleSheet.create({
  targetCard: { paddingVertical: spacing.xs, backgroundColor: colors.cardTranslucent },
});
