import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FoodProposal } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Figure } from '../../../components/common/Figure';
import { HeroCard } from '../../../components/common/HeroCard';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Notice } from '../../../components/common/Notice';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { colors, spacing } from '../../../constants/theme';
import { convertFromKg } from '../../../domain/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';

export function ProposalDetails({ proposal }: { proposal: FoodProposal }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent, formatSigned, formatWithUnit } = useFormatters();
  const unit = useAppSelector(selectUnits);
  const weeklyRate = formatSigned(convertFromKg(proposal.weeklyRateKg, unit), 2);

  function renderKcal(kcal: number): ReactElement {
    return <Figure value={formatNumber(kcal)} unit={t('food.kcalUnit')} />;
  }

  return (
    <>
      <HeroCard style={styles.hero}>
        <AppText variant="caption" color={colors.textSecondary} isCentered>
          {t('food.adjustment.proposed')}
        </AppText>
        <Figure
          variant="display"
          value={formatNumber(proposal.proposedBaseKcal)}
          unit={t('food.kcalUnit')}
          testID="proposed-base"
        />
        <AppText variant="detailStrong" color={colors.violetLight} isCentered>
          {t('food.adjustment.change', {
            change: formatSigned(proposal.proposedBaseKcal - proposal.currentBaseKcal, 0),
            kcal: formatNumber(proposal.currentBaseKcal),
          })}
        </AppText>
      </HeroCard>
      <SectionHeader title={t('food.adjustment.reasoning')} />
      <ListCard>
        <ListRow
          title={t('food.adjustment.meanIntake')}
          subtitle={t('food.adjustment.meanIntakeHint', { count: proposal.loggedDayCount })}
          trailing={renderKcal(proposal.meanIntakeKcal)}
        />
        <ListRow
          title={t('food.adjustment.expenditure')}
          subtitle={t('food.adjustment.expenditureHint', {
            weight: formatWithUnit(weeklyRate, unit),
          })}
          trailing={renderKcal(proposal.expenditureKcal)}
        />
        <ListRow
          title={t('food.adjustment.goalIntake')}
          subtitle={t('food.adjustment.goalIntakeHint', {
            percent: formatPercent(proposal.trainingDayShare * 100),
          })}
          trailing={renderKcal(proposal.goalIntakeKcal)}
        />
      </ListCard>
      {proposal.appliedLimit && (
        <Notice message={t(`food.adjustment.limit.${proposal.appliedLimit}`)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs },
});
