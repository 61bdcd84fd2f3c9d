import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { App } from '../../App';
import { createPreviewServices } from './createPreviewServices';

const services = createPreviewServices();
// react-native-web resolves start and end from the `dir` prop, which React Native's types lack.
const directionProps = { dir: services.layoutDirection.isRightToLeft() ? 'rtl' : 'ltr' };
document.documentElement.dir = directionProps.dir;
document.documentElement.style.colorScheme = 'dark';

function Preview(): ReactElement {
  return (
    <View {...directionProps} style={styles.phone}>
      <App services={services} />
    </View>
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1, width: '100%', maxWidth: 430, marginHorizontal: 'auto' },
});

registerRootComponent(Preview);
