import { DarkTheme, type Theme } from '@react-navigation/native';

import { colors } from '../constants/theme';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    primary: colors.primary,
    background: colors.page,
    card: colors.page,
    text: colors.text,
    border: colors.border,
    notification: colors.red,
  },
};
