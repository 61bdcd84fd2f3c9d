import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { OptionPicker } from '../../../components/common/forms/OptionPicker';
import { Icon } from '../../../components/common/Icon';
import { Wordmark } from '../../../components/common/Wordmark';
import { colors, controlSizes, radii, spacing } from '../../../constants/theme';
import { useLanguage } from '../../../i18n/useLanguage';
import { useServices } from '../../../services/ServicesContext';
import { changeLanguage, LANGUAGE_OPTIONS } from '../../language';

export function BrandHeader(): ReactElement {
  const { t } = useTranslation();
  const services = useServices();
  const language = useLanguage();
  return (
    <View style={styles.header}>
      <Wordmark />
      <View style={styles.shrinkable}>
        <OptionPicker
          label={t('settings.language')}
          options={LANGUAGE_OPTIONS}
          value={language.code}
          onChange={(code) => void changeLanguage(services, code)}
        >
          <View style={styles.pill}>
            <Icon name="web" size={18} />
            <AppText variant="detailStrong" numberOfLines={1} style={styles.shrinkable}>
              {language.nativeName}
            </AppText>
          </View>
        </OptionPicker>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  shrinkable: { flexShrink: 1 },
  pill: {
    minHeight: controlSizes.small,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
});
