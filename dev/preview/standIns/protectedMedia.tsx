import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Image, View } from 'react-native';

import type { ProtectedImageProps, VideoPlayerProps } from '../../../src/services/protectedMedia';
import { fetchObjectUrl } from './fetchObjectUrl';

function useObjectUrl(uri: string, token: string | null, onError?: () => void): string | undefined {
  const [objectUrl, setObjectUrl] = useState<string>();
  const reportError = useEffectEvent(() => onError?.());
  useEffect(() => {
    const controller = new AbortController();
    fetchObjectUrl(uri, token, controller.signal).then(setObjectUrl, () => {
      if (!controller.signal.aborted) reportError();
    });
    return () => controller.abort();
  }, [uri, token]);
  return objectUrl;
}

export function ProtectedImage(props: ProtectedImageProps): ReactElement {
  const objectUrl = useObjectUrl(props.uri, props.token, props.onError);
  if (objectUrl === undefined) return <View style={props.style} />;
  return (
    <Image
      source={{ uri: objectUrl }}
      accessibilityLabel={props.accessibilityLabel}
      resizeMode={props.contentFit}
      style={props.style}
    />
  );
}

export function VideoPlayer(props: VideoPlayerProps): ReactElement {
  const objectUrl = useObjectUrl(props.uri, props.token, props.onError);
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (videoRef.current) videoRef.current.currentTime = props.startSeconds;
  }, [objectUrl, props.startSeconds]);

  return (
    <View style={props.style}>
      <video
        ref={videoRef}
        src={objectUrl}
        aria-label={props.accessibilityLabel}
        onError={props.onError}
        autoPlay
        controls
        muted
        style={{ position: 'absolute', width: '100%', height: '100%' }}
      />
    </View>
  );
}
