import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, controlSizes, radii, spacing } from '../../../constants/theme';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { AppTextInput } from './AppTextInput';

interface SearchFieldProps {
  /** The placeholder, also read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  autoFocus?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function SearchField({ label, style, ...inputProps }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[styles.field, style]}>
      <Icon name="magnify" size={20} color={colors.textSecondary} />
      <AppTextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        style={styles.input}
      />
      {inputProps.value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('common.clear')}
          variant="ghost"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: controlSizes.medium,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  input: { flex: 1, alignSelf: 'stretch' },
});
