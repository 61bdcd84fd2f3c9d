import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useGetPartnerSettingsQuery } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { IconCircle } from '../../../components/common/IconCircle';
import { colors, spacing } from '../../../constants/theme';
import { isolateText } from '../../../i18n/bidi';

/** An accepted partner's contact line, with a prompt for the user's own if that is missing. */
export function ContactCard({ contactLine }: { contactLine: string | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: settings } = useGetPartnerSettingsQuery();
  return (
    <Card color={colors.green} style={styles.card}>
      <View style={styles.row}>
        <IconCircle icon="message-text-outline" color={colors.green} />
        <View style={styles.texts}>
          <AppText variant="caption" color={colors.textSecondary}>
            {t('partners.contact.linked')}
          </AppText>
          <AppText variant={contactLine ? 'bodyStrong' : 'body'} selectable>
            {contactLine ? isolateText(contactLine) : t('partners.contact.missing')}
          </AppText>
        </View>
      </View>
      {settings?.contactLine === '' && (
        <Button
          label={t('partners.contact.addOwn')}
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('PartnerSettings')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
