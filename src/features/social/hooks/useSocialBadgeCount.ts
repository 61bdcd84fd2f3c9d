import { useListPartnerLinksQuery } from '../../../api/api.generated';
import { useAppSelector } from '../../../store/hooks';
import { selectUnseenHeartCount } from '../../../store/realtime/realtimeSlice';

/** Returns the waiting partner requests plus the hearts received since the tab was last open. */
export function useSocialBadgeCount(): number {
  const requestCount = useListPartnerLinksQuery().data?.incoming.length ?? 0;
  return requestCount + useAppSelector(selectUnseenHeartCount);
}
