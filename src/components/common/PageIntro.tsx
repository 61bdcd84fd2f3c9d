import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../constants/theme';
import { AppText } from './AppText';

interface PageIntroProps {
  title: string;
  message: string;
}

/** The title and explanation at the top of a form. */
export function PageIntro({ title, message }: PageIntroProps): ReactElement {
  return (
    <View style={styles.intro}>
      <AppText variant="heading" role="heading">
        {title}
      </AppText>
      <AppText color={colors.textSecondary}>{message}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  intro: { gap: spacing.xs, paddingVertical: spacing.sm },
});
