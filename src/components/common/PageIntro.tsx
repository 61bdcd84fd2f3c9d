import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import type { IconName } from './Icon';
import { IconCircle } from './IconCircle';

/** A shorter screen needs the space for its fields. */
const MIN_WINDOW_HEIGHT_FOR_ICON = 700;

interface PageIntroProps {
  icon: IconName;
  title: string;
  message: string;
}

/** The icon, title and explanation at the top of a form. */
export function PageIntro({ icon, title, message }: PageIntroProps): ReactElement {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.intro}>
      {height >= MIN_WINDOW_HEIGHT_FOR_ICON && (
        <IconCircle icon={icon} color={colors.violetLight} size={64} />
      )}
      <AppText variant="heading" role="heading" isCentered style={styles.text}>
        {title}
      </AppText>
      <AppText color={colors.textSecondary} isCentered style={styles.text}>
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.md },
  text: { alignSelf: 'stretch' },
});
