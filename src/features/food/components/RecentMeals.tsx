import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '../../../components/common/Chip';
import { useToast } from '../../../components/common/overlays/ToastProvider';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { spacing } from '../../../constants/theme';
import type { LocalDate, Meal } from '../../../domain/types';
import { useServices } from '../../../services/ServicesContext';
import { selectRecentMeals } from '../../../store/food/selectors';
import { createMeal } from '../../../store/food/thunks';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { deleteRow } from '../../../store/rows/thunks';

interface RecentMealsProps {
  date: LocalDate;
  onAdded?: () => void;
}

/** Chips that add a recent meal to `date` in one tap. */
export function RecentMeals({ date, onAdded }: RecentMealsProps): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { haptics } = useServices();
  const recentMeals = useAppSelector(selectRecentMeals);
  // Adding a meal makes it the most recent, which would move the chips between two taps.
  const [pinnedMeals, setPinnedMeals] = useState<Meal[] | null>(null);
  const meals = pinnedMeals ?? recentMeals;
  useFocusEffect(useCallback(() => setPinnedMeals(null), []));

  async function addMeal(meal: Meal): Promise<void> {
    setPinnedMeals(meals);
    const mealId = await dispatch(createMeal({ ...meal, date }));
    if (mealId === null) return;
    haptics.playImpact();
    showToast({
      message: t('food.mealAdded', { name: meal.name }),
      onUndo: () => void dispatch(deleteRow('meal', mealId)),
    });
    onAdded?.();
  }

  if (meals.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('food.addAgain')} />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={styles.chips}
        testID="recent-meals"
      >
        {meals.map((meal) => (
          <Chip key={meal.id} icon="plus" label={meal.name} onPress={() => void addMeal(meal)} />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, marginHorizontal: -spacing.lg, marginTop: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
