import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../../components/common/EmptyState';
import { HeroCard } from '../../../../components/common/HeroCard';

export function DotsMissingCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <HeroCard>
      <EmptyState
        icon="podium-gold"
        title={t('analytics.dots.missingTitle')}
        message={t('analytics.dots.missingMessage')}
        isCompact
      />
    </HeroCard>
  );
}
