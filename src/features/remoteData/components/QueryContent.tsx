import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorCode } from '../../../api/errors';
import { EmptyState } from '../../../components/common/EmptyState';
import { ErrorState } from '../../../components/common/ErrorState';
import { NeedsConnection } from '../../../components/common/NeedsConnection';
import { Skeleton } from '../../../components/common/Skeleton';
import { spacing } from '../../../constants/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectIsOnline } from '../../../store/sync/selectors';
import { useRequestErrorText } from '../hooks/useRequestFeedback';

interface QueryContentProps<Data> {
  query: { currentData?: Data; error?: unknown; isFetching: boolean; refetch: () => unknown };
  skeletonHeights: readonly number[];
  /** For use inside a card or a list, which supplies the gutter. */
  isInline?: boolean;
  children: (data: Data) => ReactNode;
}

/** Renders an online-only query's data, or its offline, error or loading state. */
export function QueryContent<Data>({
  query,
  skeletonHeights,
  isInline = false,
  children,
}: QueryContentProps<Data>): ReactNode {
  const { t } = useTranslation();
  const isOnline = useAppSelector(selectIsOnline);
  const getRequestErrorText = useRequestErrorText();
  const { currentData, error, isFetching, refetch } = query;

  if (isOnline && currentData !== undefined && !error) return children(currentData);

  function renderPlaceholder(): ReactElement {
    if (!isOnline) return <NeedsConnection onRetry={refetch} isCompact={isInline} />;
    if (!error || isFetching) return <Skeleton heights={skeletonHeights} />;
    if (getErrorCode(error) !== 'not_found') {
      const message = getRequestErrorText(error);
      return <ErrorState message={message} onRetry={refetch} isCompact={isInline} />;
    }
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('social.unavailable.title')}
        message={t('social.unavailable.message')}
        isCompact={isInline}
      />
    );
  }

  return <View style={!isInline && styles.page}>{renderPlaceholder()}</View>;
}

const styles = StyleSheet.create({
  page: { flex: 1, paddingHorizontal: spacing.lg, paddingTop: spacing.xs, overflow: 'hidden' },
});
