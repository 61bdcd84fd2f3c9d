import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeader } from '../../../../components/common/SectionHeader';
import { StatStrip } from '../../../../components/common/StatStrip';
import { DOTS_LIFTS } from '../../../../domain/stats/dotsHistory';
import { useAppSelector } from '../../../../store/hooks';
import { selectCurrentDots } from '../../../../store/stats/dotsSelectors';
import { useStatFormatters } from '../../hooks/useStatFormatters';
import { Caption } from '../Caption';
import { DotsComponentList } from './DotsComponentList';
import { DotsHistoryCard } from './DotsHistoryCard';
import { DotsMissingCard } from './DotsMissingCard';
import { DotsScoreCard } from './DotsScoreCard';

export function DotsSegment(): ReactElement {
  const { t } = useTranslation();
  const { unitLabel, formatFigure } = useStatFormatters();
  const snapshot = useAppSelector(selectCurrentDots);
  if (snapshot === null) {
    return (
      <>
        <DotsMissingCard />
        <DotsComponentList />
        <DotsHistoryCard />
      </>
    );
  }
  return (
    <>
      <DotsScoreCard snapshot={snapshot} />
      <StatStrip
        stats={DOTS_LIFTS.map((lift) => ({
          value: formatFigure(snapshot[`${lift}Kg`]),
          label: t(`analytics.dots.liftLabel.${lift}`, { unit: unitLabel }),
        }))}
      />
      <DotsHistoryCard />
      <SectionHeader title={t('analytics.dots.components')} />
      <DotsComponentList />
      <Caption text={t('analytics.dots.explanation')} isCentered />
    </>
  );
}
