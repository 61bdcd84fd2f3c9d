import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { colors, radii } from '../../../constants/theme';
import { useServices } from '../../../services/ServicesContext';
import { useMediaSource } from '../hooks/useMediaSource';

interface ServerImageProps {
  /** Relative to the API's address. */
  url: string;
  /** Omit it when the control around the image has the accessibility label. */
  label?: string;
  contentFit?: 'cover' | 'contain';
  /** Must give the image its size. */
  style: StyleProp<ViewStyle>;
  /** Drawn over the image. */
  children?: ReactNode;
}

export function ServerImage({
  url,
  label,
  contentFit,
  style,
  children,
}: ServerImageProps): ReactElement {
  const { ProtectedImage } = useServices();
  const source = useMediaSource(url);
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  return (
    <View aria-hidden={label === undefined} style={[styles.frame, style]}>
      {failedUrl === url ? (
        <Icon name="image-off-outline" color={colors.textSecondary} />
      ) : (
        <ProtectedImage
          {...source}
          accessibilityLabel={label ?? ''}
          contentFit={contentFit}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
    backgroundColor: colors.raised,
  },
});
