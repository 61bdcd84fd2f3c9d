import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../../components/common/ListCard';
import type { TrackedLift } from '../../../../domain/types';
import { useAppSelector } from '../../../../store/hooks';
import { selectLiftPower } from '../../../../store/stats/powerSelectors';
import { Caption } from '../Caption';
import { LiftRow } from './LiftRow';
import { PowerCard } from './PowerCard';

interface PowerSegmentProps {
  /** Brings the chart into view after a lift is selected in the list below it. */
  scrollToTop?: () => void;
}

export function PowerSegment({ scrollToTop }: PowerSegmentProps): ReactElement {
  const { t } = useTranslation();
  const liftPowers = useAppSelector(selectLiftPower);
  const [selectedLift, setSelectedLift] = useState<TrackedLift | null>(null);

  function toggleLift(lift: TrackedLift): void {
    setSelectedLift(lift === selectedLift ? null : lift);
    scrollToTop?.();
  }

  return (
    <>
      <PowerCard
        selectedPower={liftPowers.find(({ lift }) => lift === selectedLift) ?? null}
        onShowAll={() => setSelectedLift(null)}
      />
      <ListCard>
        {liftPowers.map((power) => (
          <LiftRow
            key={power.lift}
            power={power}
            isSelected={power.lift === selectedLift}
            onPress={() => toggleLift(power.lift)}
          />
        ))}
      </ListCard>
      <Caption text={t('analytics.power.explanation')} isCentered />
    </>
  );
}
