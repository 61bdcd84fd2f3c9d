import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { IconCircle } from '../../../components/common/IconCircle';
import { Touchable } from '../../../components/common/Touchable';
import { colors, controlSizes, spacing } from '../../../constants/theme';

const SHORTCUTS = [
  { route: 'BodyEntryForm', icon: 'scale-bathroom', labelKey: 'home.shortcut.weighIn' },
  { route: 'MealForm', icon: 'silverware-fork-knife', labelKey: 'home.shortcut.meal' },
  { route: 'Recovery', icon: 'weather-night', labelKey: 'home.shortcut.recovery' },
  { route: 'Photos', icon: 'camera-outline', labelKey: 'home.shortcut.photo' },
  { route: 'FormChecks', icon: 'video-outline', labelKey: 'home.shortcut.formCheck' },
] as const;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      {SHORTCUTS.map(({ route, icon, labelKey }) => (
        <Touchable
          key={route}
          onPress={() => navigation.navigate(route)}
          testID={`shortcut-${route}`}
          style={styles.shortcut}
        >
          <IconCircle icon={icon} size={controlSizes.medium} />
          <AppText variant="micro" color={colors.textSecondary} isCentered>
            {t(labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  shortcut: {
    flexGrow: 1,
    minWidth: '19%',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxs,
  },
});
