import type { ReactElement } from 'react';

import { colors } from '../../../constants/theme';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { fieldStyles } from './FieldFrame';

interface PickerTriggerProps {
  label: string;
  valueText: string;
  icon?: IconName;
  onPress: () => void;
  testID?: string;
}

/** A field that shows a value and opens its picker. */
export function PickerTrigger({
  label,
  valueText,
  icon = 'chevron-down',
  onPress,
  testID,
}: PickerTriggerProps): ReactElement {
  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      onPress={() => onPress()}
      testID={testID}
      style={fieldStyles.box}
    >
      <AppText style={fieldStyles.value}>{valueText}</AppText>
      <Icon name={icon} color={colors.textSecondary} />
    </Touchable>
  );
}
