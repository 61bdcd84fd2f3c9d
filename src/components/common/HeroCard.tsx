import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { colors, radii } from '../../constants/theme';
import { AccentGradient } from './AccentGradient';
import { Card } from './Card';

interface HeroCardProps {
  children: ReactNode;
  color?: string;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function HeroCard({
  children,
  color = colors.violet,
  style,
  testID,
}: HeroCardProps): ReactElement {
  return (
    <Card style={[styles.card, style]} testID={testID}>
      <AccentGradient color={color} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 20, borderRadius: radii.hero, overflow: 'hidden' },
});
