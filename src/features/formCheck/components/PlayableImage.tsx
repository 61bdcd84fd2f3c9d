import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Icon } from '../../../components/common/Icon';
import { colors, radii, withOpacity } from '../../../constants/theme';
import { ServerImage } from '../../media';

interface PlayableImageProps {
  url: string;
  /** The diameter of the play mark, which sits in a corner so that it hides no joint. */
  markSize: number;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function PlayableImage({
  url,
  markSize,
  style,
  children,
}: PlayableImageProps): ReactElement {
  const markStyle = { width: markSize, height: markSize, bottom: markSize / 4, end: markSize / 4 };
  return (
    <ServerImage url={url} style={style}>
      {children}
      <View style={[styles.mark, markStyle]}>
        <Icon name="play" size={markSize * 0.6} />
      </View>
    </ServerImage>
  );
}

const styles = StyleSheet.create({
  mark: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: withOpacity(colors.page, 0.8),
  },
});
