import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppTextInput } from '../../../../components/common/forms/AppTextInput';
import { controlSizes } from '../../../../constants/theme';
import { LIMITS } from '../../../../domain/limits.generated';
import { useDraftSelector, useEditDraft } from '../../hooks/useDraft';

export function WorkoutNameInput(): ReactElement {
  const { t } = useTranslation();
  const editDraft = useEditDraft();
  const name = useDraftSelector((draft) => draft.name) ?? '';
  return (
    <AppTextInput
      variant="heading"
      aria-label={t('common.name')}
      placeholder={t('workout.namePlaceholder')}
      value={name}
      onChangeText={(text) => editDraft((draft) => ({ ...draft, name: text }))}
      maxLength={LIMITS.workoutName.max}
      returnKeyType="done"
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: controlSizes.small },
});
