import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { fontsByTypeface, spacing } from '../../constants/theme';
import { AppText } from './AppText';

const APP_NAME = 'Ironline';

export function Wordmark(): ReactElement {
  return (
    <View style={styles.wordmark}>
      <Image aria-hidden source={require('../../../assets/splash-icon.png')} style={styles.logo} />
      <AppText variant="heading" allowFontScaling={false} style={styles.name}>
        {APP_NAME}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  logo: { width: 40, height: 40 },
  name: { ...fontsByTypeface.poppins.title, fontWeight: 'normal' },
});
