import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { IconCircle } from '../../../components/common/IconCircle';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors, spacing } from '../../../constants/theme';

const TOPICS = [
  { name: 'stored', icon: 'database-outline', color: colors.violet },
  { name: 'private', icon: 'lock-outline', color: colors.green },
  { name: 'crews', icon: 'account-group-outline', color: colors.orange },
  { name: 'partners', icon: 'account-search-outline', color: colors.blue },
  { name: 'location', icon: 'map-marker-outline', color: colors.yellow },
  { name: 'control', icon: 'tune-variant', color: colors.violet },
] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('account.privacy.title')} />}>
      {TOPICS.map(({ name, icon, color }) => (
        <Card key={name}>
          <View style={styles.heading}>
            <IconCircle icon={icon} color={color} />
            <AppText variant="bodyStrong" role="heading" style={styles.title}>
              {t(`account.privacy.${name}.title`)}
            </AppText>
          </View>
          <AppText variant="detail" color={colors.textSecondary}>
            {t(`account.privacy.${name}.body`)}
          </AppText>
        </Card>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
