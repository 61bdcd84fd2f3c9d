import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { ErrorState } from '../../../components/common/ErrorState';
import { Sheet } from '../../../components/common/overlays/Sheet';
import { colors, radii } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import { useMediaSource } from '../../media';

const WINDOW_HEIGHT_SHARE = 0.56;

export interface Playback {
  title: string;
  message?: string;
  startSeconds: number;
}

interface PlaybackSheetProps {
  videoUrl: string;
  playback: Playback;
  onClose: () => void;
}

export function PlaybackSheet({ videoUrl, playback, onClose }: PlaybackSheetProps): ReactElement {
  const { t } = useTranslation();
  const { VideoPlayer } = useServices();
  const source = useMediaSource(videoUrl);
  const { height } = useWindowDimensions();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <Sheet isVisible onClose={onClose} title={playback.title} message={playback.message}>
      {hasFailed ? (
        <ErrorState
          isCompact
          message={t('formCheck.playbackFailed')}
          onRetry={() => setHasFailed(false)}
        />
      ) : (
        <VideoPlayer
          {...source}
          accessibilityLabel={playback.title}
          startSeconds={playback.startSeconds}
          onError={() => setHasFailed(true)}
          style={[styles.player, { height: height * WINDOW_HEIGHT_SHARE }]}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  player: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.page },
});
