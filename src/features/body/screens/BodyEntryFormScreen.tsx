import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { DateField } from '../../../components/common/forms/DateField';
import { FormNumberField } from '../../../components/common/forms/FormNumberField';
import { IconButton } from '../../../components/common/IconButton';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';
import { selectLatestBodyEntry } from '../../../store/stats/bodySelectors';
import { useBodyEntryForm } from '../hooks/useBodyEntryForm';

export function BodyEntryFormScreen({ route }: ScreenProps<'BodyEntryForm'>): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const { formatWeight } = useFormatters();
  const today = useAppSelector(selectToday);
  const unit = useAppSelector(selectUnits);
  const latestEntry = useAppSelector(selectLatestBodyEntry);
  const entryId = route.params?.entryId;
  const isEditing = entryId !== undefined;
  const { formik, replacedEntry, deleteEntry } = useBodyEntryForm(entryId);
  const weightHint =
    latestEntry && !isEditing
      ? t('body.lastWeight', { weight: formatWeight(latestEntry.weightKg, unit) })
      : undefined;

  return (
    <FormikProvider value={formik}>
      <Screen
        header={
          <StackHeader
            title={t(isEditing ? 'body.editEntry' : 'body.addEntry')}
            actions={
              isEditing && (
                <IconButton
                  icon="trash-can-outline"
                  label={t('common.delete')}
                  onPress={deleteEntry}
                />
              )
            }
            isDismissible
          />
        }
        footer={
          <Button
            label={t('common.save')}
            isLoading={formik.isSubmitting}
            onPress={formik.handleSubmit}
          />
        }
      >
        <FormNumberField
          name="weight"
          label={t('body.bodyweight')}
          unit={t(`terms.unit.${unit}`)}
          hint={weightHint}
          autoFocus={!isEditing}
        />
        <FormNumberField name="bodyFat" label={t('body.bodyFatOptional')} unit="%" />
        <DateField
          label={t('common.date')}
          value={formik.values.date}
          maximumDate={today}
          error={formik.errors.date}
          onChange={(date) => void formik.setFieldValue('date', date)}
          DateTimePicker={DateTimePicker}
        />
        {replacedEntry && (
          <Notice
            message={t('body.replacesEntry', {
              weight: formatWeight(replacedEntry.weightKg, unit),
            })}
          />
        )}
      </Screen>
    </FormikProvider>
  );
}
