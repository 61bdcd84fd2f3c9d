import type { ImageStyle, StyleProp, ViewStyle } from 'react-native';

interface ProtectedSource {
  /** An API URL, or the `uri` of a picked file. */
  uri: string;
  /** Sent as a bearer token. Null for a picked file. */
  token: string | null;
}

export interface ProtectedImageProps extends ProtectedSource {
  accessibilityLabel: string;
  /** Defaults to `cover`. */
  contentFit?: 'cover' | 'contain';
  style?: StyleProp<ImageStyle>;
  onError?: () => void;
}

export interface VideoPlayerProps extends ProtectedSource {
  accessibilityLabel: string;
  /** Playback starts here on mount, and seeks here when the value changes. */
  startSeconds: number;
  style?: StyleProp<ViewStyle>;
  onError?: () => void;
}
