import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Badge } from '../../../components/common/Badge';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { colors, controlSizes, spacing } from '../../../constants/theme';
import type { Profile } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectCurrentDots } from '../../../store/stats/dotsSelectors';

export function ProfileIdentity({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatFixed } = useFormatters();
  const dots = useAppSelector(selectCurrentDots);
  const dotsLabel = dots
    ? t('profile.dotsBadge', { score: formatFixed(dots.score), tier: t(`terms.tier.${dots.tier}`) })
    : t('profile.noDots');
  return (
    <View style={styles.identity}>
      <View style={styles.settings}>
        <IconButton
          icon="cog-outline"
          label={t('profile.settings')}
          onPress={() => navigation.navigate('Settings')}
          testID="open-settings"
        />
      </View>
      <Avatar name={profile.displayName} size={88} color={colors.violet} />
      <AppText variant="heading" role="heading" isCentered style={styles.name}>
        {profile.displayName}
      </AppText>
      <View style={styles.badges}>
        <Touchable
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Analytics', params: { segment: 'dots' } })
          }
          style={styles.dotsTarget}
        >
          <Badge label={dotsLabel} color={colors.violet} />
        </Touchable>
        <Badge label={t(`profile.experience.${profile.experience}`)} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingTop: spacing.xl },
  settings: { position: 'absolute', top: 6, end: 0 },
  name: { maxWidth: '100%', marginTop: spacing.sm },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
  dotsTarget: { maxWidth: '100%', minHeight: controlSizes.small, justifyContent: 'center' },
});
