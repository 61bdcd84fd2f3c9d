import type { ReactElement } from 'react';

import { AppText } from '../../../components/common/AppText';
import type { TextVariant } from '../../../constants/theme';
import { MS_PER_SECOND } from '../../../domain/dates';
import { useFormatters } from '../../../i18n/useFormatters';
import { useNowMs } from '../hooks/useNowMs';

interface ElapsedClockProps {
  startedAtMs: number;
  variant: TextVariant;
  color?: string;
}

/** A component of its own, so that a tick renders nothing else. */
export function ElapsedClock({ startedAtMs, variant, color }: ElapsedClockProps): ReactElement {
  const { formatClock } = useFormatters();
  const nowMs = useNowMs(startedAtMs);
  return (
    <AppText role="timer" variant={variant} color={color} isTabular>
      {formatClock((nowMs - startedAtMs) / MS_PER_SECOND)}
    </AppText>
  );
}
