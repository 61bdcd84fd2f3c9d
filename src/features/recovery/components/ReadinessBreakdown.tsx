import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Figure } from '../../../components/common/Figure';
import type { IconName } from '../../../components/common/Icon';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { colors } from '../../../constants/theme';
import { calculateReadinessPenalties, type RecoveryFactor } from '../../../domain/readiness';
import type { RecoveryCheckin } from '../../../domain/types';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAnswerText } from '../hooks/useAnswerText';

const FACTORS: { factor: RecoveryFactor; icon: IconName }[] = [
  { factor: 'sleepHours', icon: 'bed-outline' },
  { factor: 'sleepQuality', icon: 'weather-night' },
  { factor: 'soreness', icon: 'arm-flex-outline' },
];

export function ReadinessBreakdown({ checkin }: { checkin: RecoveryCheckin }): ReactElement {
  const { t } = useTranslation();
  const { formatSigned } = useFormatters();
  const getAnswerText = useAnswerText();
  const penalties = calculateReadinessPenalties(checkin);

  return (
    <>
      <SectionHeader title={t('recovery.breakdown')} />
      <ListCard>
        {FACTORS.map(({ factor, icon }) => (
          <ListRow
            key={factor}
            icon={icon}
            title={t(`recovery.factor.${factor}`)}
            subtitle={getAnswerText(factor, checkin[factor])}
            trailing={
              <Figure
                value={formatSigned(
                  -penalties[factor],
                  Number.isInteger(penalties[factor]) ? 0 : 1,
                )}
                color={penalties[factor] === 0 ? colors.textSecondary : colors.text}
              />
            }
          />
        ))}
      </ListCard>
      <AppText variant="caption" color={colors.textSecondary}>
        {t('recovery.breakdownHint')}
      </AppText>
    </>
  );
}
