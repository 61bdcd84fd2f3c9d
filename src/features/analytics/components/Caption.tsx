import type { ReactElement } from 'react';

import { AppText } from '../../../components/common/AppText';
import { colors } from '../../../constants/theme';

const STRONG_TAG_PATTERN = /<\/?strong>/;

interface CaptionProps {
  /** A translated sentence, in which `<strong>` tags mark the emphasized figure. */
  text: string;
  isCentered?: boolean;
}

export function Caption({ text, isCentered }: CaptionProps): ReactElement {
  const [before, emphasized, after] = text.split(STRONG_TAG_PATTERN);
  return (
    <AppText variant="caption" color={colors.textSecondary} isCentered={isCentered}>
      {before}
      {emphasized ? <AppText variant="captionStrong">{emphasized}</AppText> : null}
      {after}
    </AppText>
  );
}
