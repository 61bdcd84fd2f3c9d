import { FormikProvider, useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { number, object } from 'yup';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Screen } from '../../../components/common/Screen';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { StackHeader } from '../../../components/common/StackHeader';
import { Stepper } from '../../../components/common/Stepper';
import { colors } from '../../../constants/theme';
import { LIMITS } from '../../../domain/limits.generated';
import { FULL_SLEEP_HOURS } from '../../../domain/readiness';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectLatestCheckin, selectTodayCheckin } from '../../../store/recovery/selectors';
import { saveTodayCheckin } from '../../../store/recovery/thunks';
import { useAnswerText } from '../hooks/useAnswerText';
import { ReadinessHistory } from './ReadinessHistory';
import { ScaleQuestion } from './ScaleQuestion';

const SLEEP_STEP_HOURS = 0.5;

/** Edits today's check-in. A new one starts from the last check-in's hours of sleep. */
export function CheckinForm({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getAnswerText = useAnswerText();
  const todayCheckin = useAppSelector(selectTodayCheckin);
  const latestCheckin = useAppSelector(selectLatestCheckin);
  const answerSchema = number().required(t('recovery.answerRequired'));

  const form = useFormik({
    initialValues: {
      sleepHours: (todayCheckin ?? latestCheckin)?.sleepHours ?? FULL_SLEEP_HOURS,
      sleepQuality: todayCheckin?.sleepQuality ?? null,
      soreness: todayCheckin?.soreness ?? null,
    },
    validationSchema: object({ sleepQuality: answerSchema, soreness: answerSchema }),
    onSubmit: async ({ sleepHours, sleepQuality, soreness }) => {
      if (sleepQuality === null || soreness === null) return;
      if (await dispatch(saveTodayCheckin({ sleepHours, sleepQuality, soreness }))) onClose();
    },
  });

  return (
    <FormikProvider value={form}>
      <Screen
        header={
          <StackHeader title={t('recovery.title')} onBack={todayCheckin ? onClose : undefined} />
        }
        footer={
          <Button
            label={t('recovery.seePlan')}
            onPress={form.submitForm}
            isLoading={form.isSubmitting}
          />
        }
      >
        <View>
          <AppText variant="heading" role="heading">
            {t('recovery.question')}
          </AppText>
          <AppText variant="detail" color={colors.textSecondary}>
            {t('recovery.questionHint')}
          </AppText>
        </View>
        <Card>
          <SectionHeader title={t('recovery.factor.sleepHours')} />
          <Stepper
            label={t('recovery.factor.sleepHours')}
            value={form.values.sleepHours}
            onChange={(hours) => void form.setFieldValue('sleepHours', hours)}
            formatValue={(hours) => getAnswerText('sleepHours', hours)}
            step={SLEEP_STEP_HOURS}
            {...LIMITS.sleepHours}
          />
        </Card>
        <ScaleQuestion factor="sleepQuality" />
        <ScaleQuestion factor="soreness" />
        {latestCheckin && !todayCheckin && <ReadinessHistory />}
      </Screen>
    </FormikProvider>
  );
}
