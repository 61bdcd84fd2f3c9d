import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';

interface NeedsConnectionProps {
  onRetry?: () => void;
  isCompact?: boolean;
}

export function NeedsConnection({ onRetry, isCompact }: NeedsConnectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-off-outline"
      title={t('common.offline.title')}
      message={t('common.offline.message')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
