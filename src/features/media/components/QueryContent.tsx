import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { getErrorCode, isConnectionError } from '../../../api/errors';
import { ErrorState } from '../../../components/common/ErrorState';
import { NeedsConnection } from '../../../components/common/NeedsConnection';
import { Skeleton } from '../../../components/common/Skeleton';
import { useErrorText } from '../../../i18n/useErrorText';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/sync/selectors';

interface QueryContentProps<Data> {
  query: { currentData?: Data; error?: unknown; refetch: () => unknown };
  skeletonHeights: readonly number[];
  /** The gutter around the skeleton, on a screen that has none. */
  skeletonInset?: number;
  children: (data: Data) => ReactNode;
}

/** Offline it hides even cached data, whose pictures could not be loaded. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  skeletonInset = 0,
  children,
}: QueryContentProps<Data>): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  const getErrorText = useErrorText();

  if (!isOnline || isConnectionError(query.error)) {
    return <NeedsConnection onRetry={query.refetch} />;
  }
  if (query.currentData !== undefined) return <>{children(query.currentData)}</>;
  if (query.error) {
    return <ErrorState message={getErrorText(getErrorCode(query.error))} onRetry={query.refetch} />;
  }
  return (
    <View style={{ paddingHorizontal: skeletonInset }}>
      <Skeleton heights={skeletonHeights} />
    </View>
  );
}
