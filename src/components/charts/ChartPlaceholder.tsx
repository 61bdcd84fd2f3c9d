import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';

type ChartPlaceholderProps = Pick<
  ComponentProps<typeof EmptyState>,
  'message' | 'action' | 'children'
>;

/** Stands in for a chart inside its card. `message` says what is missing. */
export function ChartPlaceholder(props: ChartPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      {...props}
      icon="chart-bell-curve-cumulative"
      title={t('charts.needMoreData')}
      isCompact
      testID="chart-placeholder"
    />
  );
}
