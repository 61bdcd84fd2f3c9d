import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRing } from '../../../components/charts/ProgressRing';
import { AppText } from '../../../components/common/AppText';
import { MISSING_VALUE } from '../../../constants/text';
import { useFormatters } from '../../../i18n/useFormatters';
import { getCompatibilityColor } from '../partnerColors';

const RING_SIZE = 52;

export function CompatibilityRing({
  compatibility,
}: {
  compatibility: number | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const percent = compatibility === null ? null : formatPercent(compatibility);
  return (
    <ProgressRing
      fraction={(compatibility ?? 0) / 100}
      color={getCompatibilityColor(compatibility)}
      size={RING_SIZE}
      strokeWidth={4}
      accessibilityLabel={percent ? t('partners.match', { percent }) : t('partners.noMatch')}
    >
      <AppText
        variant={compatibility === 100 ? 'microStrong' : 'captionStrong'}
        allowFontScaling={false}
      >
        {percent ?? MISSING_VALUE}
      </AppText>
    </ProgressRing>
  );
}
