import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormChoiceField } from '../../../components/common/forms/FormChoiceField';
import { FormNumberField } from '../../../components/common/forms/FormNumberField';
import { FormTextField } from '../../../components/common/forms/FormTextField';
import { spacing } from '../../../constants/theme';
import { SEXES } from '../../../domain/types';

const YEAR_DIGIT_COUNT = 4;

/** The fields of PersonalValues, inside a Formik form. */
export function PersonalFields(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.fields}>
      <FormTextField
        name="displayName"
        label={t('settings.name')}
        hint={t('settings.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FormChoiceField
        name="sex"
        label={t('settings.sex')}
        hint={t('settings.sexHint')}
        options={SEXES.map((sex) => ({ value: sex, label: t(`settings.sexName.${sex}`) }))}
      />
      <FormNumberField
        name="birthYear"
        label={t('settings.birthYear')}
        isInteger
        maxLength={YEAR_DIGIT_COUNT}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
});
