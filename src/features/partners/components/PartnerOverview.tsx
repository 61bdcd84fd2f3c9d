import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { PartnerProfile } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Avatar } from '../../../components/common/Avatar';
import { Badge } from '../../../components/common/Badge';
import { StatStrip } from '../../../components/common/StatStrip';
import { MISSING_VALUE } from '../../../constants/text';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { usePartnerCaption } from '../hooks/usePartnerCaption';
import { ContactCard } from './ContactCard';
import { MuscleComparisonTable } from './MuscleComparisonTable';
import { StrengthMatchCard } from './StrengthMatchCard';

/** The cards of a lifter's profile, for a parent that scrolls and spaces them. */
export function PartnerOverview({ partner }: { partner: PartnerProfile }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const getCaption = usePartnerCaption();
  const { displayName, weeklyFrequency, muscles } = partner;
  const comparedCount = muscles.filter((muscle) => muscle.confidence !== null).length;

  return (
    <>
      <View style={styles.identity}>
        <Avatar name={displayName} size={80} />
        <AppText variant="heading" role="heading" isCentered>
          {displayName}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {getCaption(partner)}
        </AppText>
        <Badge
          label={t('partners.profile.experience', {
            level: t(`terms.experience.${partner.experience}`),
          })}
          style={styles.badge}
        />
      </View>
      {partner.linkState === 'accepted' && <ContactCard contactLine={partner.contactLine} />}
      <StrengthMatchCard partner={partner} />
      <StatStrip
        stats={[
          {
            label: t('partners.profile.frequency'),
            value: weeklyFrequency === null ? MISSING_VALUE : formatNumber(weeklyFrequency),
          },
          { label: t('social.workouts'), value: formatNumber(partner.workoutCount) },
          {
            label: t('partners.profile.groupsCompared'),
            value: `${formatNumber(comparedCount)}/${formatNumber(muscles.length)}`,
          },
        ]}
      />
      <MuscleComparisonTable muscles={muscles} partnerName={displayName} />
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
  badge: { alignSelf: 'center' },
});
