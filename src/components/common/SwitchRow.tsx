import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../constants/theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
  testID?: string;
}

/** A list row that is one switch, so that its whole width is the touch target. */
export function SwitchRow({
  title,
  subtitle,
  icon,
  isOn,
  onChange,
  isDisabled,
  testID,
}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      aria-label={title}
      accessibilityHint={subtitle}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      testID={testID}
    >
      <ListRow
        title={title}
        subtitle={subtitle}
        icon={icon}
        trailing={
          <View style={[styles.track, isOn && styles.trackOn]}>
            <View style={[styles.thumb, isOn && styles.thumbOn]} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 50,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 24, height: 24, borderRadius: radii.pill, backgroundColor: colors.textSecondary },
  thumbOn: { backgroundColor: colors.onPrimary },
});
