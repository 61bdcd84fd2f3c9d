import { FormikProvider } from 'formik';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';

import { Button } from '../../../components/common/Button';
import { DateField } from '../../../components/common/forms/DateField';
import { FormNumberField } from '../../../components/common/forms/FormNumberField';
import { FormTextField } from '../../../components/common/forms/FormTextField';
import { IconButton } from '../../../components/common/IconButton';
import { useConfirm } from '../../../components/common/overlays/ConfirmProvider';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { spacing } from '../../../constants/theme';
import type { Meal } from '../../../domain/types';
import type { ScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { selectToday } from '../../../store/clock/clockSlice';
import { useAppDispatch, useAppSelector, useAppStore } from '../../../store/hooks';
import { selectMeals } from '../../../store/rows/selectors';
import { deleteRow } from '../../../store/rows/thunks';
import { RecentMeals } from '../components/RecentMeals';
import { useMealForm } from '../hooks/useMealForm';

export function MealFormScreen({ route: { params } }: ScreenProps<'MealForm'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const confirm = useConfirm();
  const { DateTimePicker } = useServices();
  const today = useAppSelector(selectToday);
  const kcalInputRef = useRef<TextInput>(null);
  // Read once, so that deleting the meal does not turn the closing screen into a new-meal form.
  const [meal] = useState(() =>
    selectMeals(store.getState()).find(({ id }) => id === params?.mealId),
  );
  const { form, leaveScreen } = useMealForm(meal, params?.date);

  async function deleteMeal({ id, name }: Meal): Promise<void> {
    const isConfirmed = await confirm({
      title: t('food.deleteMeal'),
      message: name,
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await dispatch(deleteRow('meal', id)))) leaveScreen();
  }

  return (
    <FormikProvider value={form}>
      <Screen
        header={
          <StackHeader
            title={t(meal ? 'food.editMeal' : 'food.addMeal')}
            isDismissible
            actions={
              meal && (
                <IconButton
                  icon="trash-can-outline"
                  label={t('common.delete')}
                  onPress={() => void deleteMeal(meal)}
                />
              )
            }
          />
        }
        footer={
          <Button
            label={t('common.save')}
            onPress={form.submitForm}
            isLoading={form.isSubmitting}
          />
        }
        contentStyle={styles.content}
      >
        <FormTextField
          name="name"
          label={t('common.name')}
          placeholder={t('food.mealNameExample')}
          autoFocus={!meal}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => kcalInputRef.current?.focus()}
        />
        <View style={styles.numbers}>
          <FormNumberField
            ref={kcalInputRef}
            name="kcal"
            label={t('food.calories')}
            unit={t('food.kcalUnit')}
            isInteger
            style={styles.number}
          />
          <FormNumberField
            name="proteinG"
            label={t('food.protein')}
            unit={t('food.gramUnit')}
            isInteger
            style={styles.number}
          />
        </View>
        <DateField
          label={t('common.date')}
          value={form.values.date}
          maximumDate={today}
          error={form.errors.date}
          onChange={(date) => void form.setFieldValue('date', date)}
          DateTimePicker={DateTimePicker}
        />
        {!meal && !form.errors.date && (
          <RecentMeals date={form.values.date} onAdded={leaveScreen} />
        )}
      </Screen>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg },
  numbers: { flexDirection: 'row', gap: spacing.md },
  number: { flex: 1 },
});
