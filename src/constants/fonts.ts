import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

export const FONT_ASSETS = {
  Inter_400Regular,
  Inter_600SemiBold,
  Poppins_600SemiBold,
  // The icon set would load it after its first render, which then shows no icons.
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
};
