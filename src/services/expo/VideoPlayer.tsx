import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';

import type { VideoPlayerProps } from '../protectedMedia';
import { createBearerHeaders } from './bearerHeaders';

export function VideoPlayer({
  uri,
  token,
  startSeconds,
  onError,
  ...viewProps
}: VideoPlayerProps): ReactElement {
  const player = useVideoPlayer({ uri, headers: createBearerHeaders(token) }, (createdPlayer) => {
    // Muted playback does not interrupt the user's music.
    createdPlayer.muted = true;
  });
  const [isLoaded, setIsLoaded] = useState(player.status === 'readyToPlay');

  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'readyToPlay') setIsLoaded(true);
    if (status === 'error') onError?.();
  });

  useEffect(() => {
    if (!isLoaded) return;
    // eslint-disable-next-line react-hooks/immutability -- expo-video seeks precisely only through this setter.
    player.currentTime = startSeconds;
    player.play();
  }, [player, isLoaded, startSeconds]);

  return (
    <VideoView
      {...viewProps}
      player={player}
      contentFit="contain"
      nativeControls
      // Android's default surface is drawn outside the view hierarchy, so a sheet cannot clip it.
      surfaceType="textureView"
    />
  );
}
