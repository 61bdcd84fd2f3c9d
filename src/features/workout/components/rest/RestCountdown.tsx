import type { ReactElement } from 'react';

import { AppText } from '../../../../components/common/AppText';
import { colors, type TextVariant } from '../../../../constants/theme';
import { getRemainingRestSeconds, type RestTimer } from '../../../../domain/restTimer';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useNowMs } from '../../hooks/useNowMs';

interface RestCountdownProps {
  timer: RestTimer;
  variant: TextVariant;
}

/** A component of its own, so that a tick renders nothing else. */
export function RestCountdown({ timer, variant }: RestCountdownProps): ReactElement {
  const { formatClock } = useFormatters();
  const nowMs = useNowMs(timer.endsAtMs);
  return (
    <AppText
      role="timer"
      variant={variant}
      color={colors.onPrimary}
      isTabular
      testID="rest-countdown"
    >
      {formatClock(getRemainingRestSeconds(timer, nowMs))}
    </AppText>
  );
}
