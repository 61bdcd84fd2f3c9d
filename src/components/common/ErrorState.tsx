import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** The translated cause. */
  message: string;
  onRetry: () => void;
  isCompact?: boolean;
  children?: ReactNode;
}

export function ErrorState({ onRetry, ...stateProps }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errorTitle')}
      action={{ label: t('common.retry'), onPress: onRetry }}
      {...stateProps}
    />
  );
}
