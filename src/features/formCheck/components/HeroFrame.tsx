import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FrameView } from '../../../api/api.generated';
import { Touchable } from '../../../components/common/Touchable';
import { controlSizes, radii } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';
import { ImageLabel } from '../../media';
import { PlayableImage } from './PlayableImage';

interface HeroFrameProps {
  /** Null until the analysis is done; the thumbnail is shown instead. */
  frame: FrameView | null;
  thumbnailUrl: string;
  onPlay: () => void;
}

export function HeroFrame({ frame, thumbnailUrl, onPlay }: HeroFrameProps): ReactElement {
  const { t } = useTranslation();
  const { formatClock } = useFormatters();
  return (
    <Touchable aria-label={t('formCheck.play')} onPress={() => onPlay()}>
      <PlayableImage
        url={frame?.imageUrl ?? thumbnailUrl}
        markSize={controlSizes.medium}
        style={styles.image}
      >
        {frame && (
          <ImageLabel
            text={t('formCheck.frameLabel', {
              rep: frame.repNumber,
              time: formatClock(frame.timeSeconds),
            })}
          />
        )}
      </PlayableImage>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  image: { aspectRatio: 5 / 4, borderRadius: radii.hero },
});
