import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { api } from '../../../api/api.generated';
import { colors } from '../../../constants/theme';
import { useAppDispatch } from '../../../store/hooks';
import { SOCIAL_TAGS } from '../../../store/realtime/messages';

/** Returns a pull-to-refresh control that spins only after a pull, not during live refetches. */
export function useSocialRefreshControl(): ReactElement<RefreshControlProps> {
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshData(): Promise<void> {
    setIsRefreshing(true);
    dispatch(api.util.invalidateTags([...SOCIAL_TAGS]));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    setIsRefreshing(false);
  }

  return (
    <RefreshControl refreshing={isRefreshing} onRefresh={refreshData} tintColor={colors.text} />
  );
}
