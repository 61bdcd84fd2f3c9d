import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { colors, controlSizes } from '../../../constants/theme';

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

export function TextLink({ label, onPress }: TextLinkProps): ReactElement {
  return (
    <Touchable onPress={() => onPress()} style={styles.link}>
      <AppText variant="detailStrong" color={colors.violetLight} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%', minHeight: controlSizes.small, justifyContent: 'center' },
});
