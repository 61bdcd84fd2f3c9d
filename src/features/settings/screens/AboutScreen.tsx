import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Icon } from '../../../components/common/Icon';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { Wordmark } from '../../../components/common/Wordmark';
import { colors, spacing } from '../../../constants/theme';

const CREDITS = [
  { subject: 'cities', source: 'GeoNames · CC BY 4.0', url: 'https://www.geonames.org' },
  {
    subject: 'pose',
    source: 'Google BlazePose · Apache 2.0',
    url: 'https://github.com/google-ai-edge/mediapipe',
  },
  { subject: 'dots', source: 'OpenPowerlifting', url: 'https://www.openpowerlifting.org' },
  {
    subject: 'icons',
    source: 'Material Design Icons · Apache 2.0',
    url: 'https://pictogrammers.com',
  },
  { subject: 'fonts', source: 'Inter, Poppins · SIL OFL 1.1', url: 'https://openfontlicense.org' },
] as const;

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen header={<StackHeader title={t('settings.about.title')} />}>
      <View style={styles.identity}>
        <Wordmark />
        <AppText variant="detail" color={colors.textSecondary}>
          {t('settings.about.version', { version: Constants.expoConfig?.version })}
        </AppText>
      </View>
      <ListSection title={t('settings.about.credits')}>
        {CREDITS.map(({ subject, source, url }) => (
          <ListRow
            key={subject}
            title={t(`settings.about.subject.${subject}`)}
            subtitle={source}
            trailing={<Icon name="open-in-new" size={18} color={colors.textSecondary} />}
            onPress={() => void Linking.openURL(url)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.xl },
});
