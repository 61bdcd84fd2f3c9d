import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUpdatePartnerSettingsMutation } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconCircle } from '../../../components/common/IconCircle';
import { Notice } from '../../../components/common/Notice';
import { Sheet } from '../../../components/common/overlays/Sheet';
import { colors, spacing } from '../../../constants/theme';
import { useRequestErrorText } from '../../remoteData';

const DISCLOSURES = [
  { key: 'identity', icon: 'account-outline' },
  { key: 'training', icon: 'calendar-check-outline' },
  { key: 'strength', icon: 'arm-flex-outline' },
  { key: 'distance', icon: 'map-marker-distance' },
] as const;

/** Lists what others will see, and switches discovery on. Mount it to show it. */
export function ConsentSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const getRequestErrorText = useRequestErrorText();
  const [updateSettings, { error, isLoading }] = useUpdatePartnerSettingsMutation();

  async function enableDiscovery(): Promise<void> {
    const result = await updateSettings({ partnerSettingsUpdate: { isDiscoverable: true } });
    if (!result.error) onClose();
  }

  return (
    <Sheet
      isVisible
      onClose={onClose}
      icon="account-eye-outline"
      iconColor={colors.violet}
      title={t('partners.consent.title')}
      footer={
        <>
          {error && <Notice tone="error" message={getRequestErrorText(error)} />}
          <Button
            label={t('partners.consent.agree')}
            onPress={enableDiscovery}
            isLoading={isLoading}
          />
          <Button label={t('common.notNow')} variant="ghost" size="medium" onPress={onClose} />
        </>
      }
    >
      <View style={styles.disclosures}>
        {DISCLOSURES.map(({ key, icon }) => (
          <View key={key} style={styles.disclosure}>
            <IconCircle icon={icon} size={36} />
            <AppText style={styles.text}>{t(`partners.consent.${key}`)}</AppText>
          </View>
        ))}
      </View>
      <AppText variant="caption" color={colors.textSecondary}>
        {t('partners.consent.footnote')}
      </AppText>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  disclosures: { gap: spacing.md, paddingTop: spacing.md },
  disclosure: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
