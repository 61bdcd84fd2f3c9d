import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';
import { CheckMark } from './CheckMark';
import { ListRow } from './ListRow';
import type { Option } from './option';
import { Touchable } from './Touchable';

interface OptionCardsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function OptionCards<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: OptionCardsProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            aria-label={option.label}
            accessibilityHint={option.description}
            onPress={() => onChange(option.value)}
            style={[styles.card, isSelected && styles.selected]}
          >
            <ListRow
              title={option.label}
              subtitle={option.description}
              icon={option.icon}
              iconColor={option.color}
              trailing={<CheckMark isChecked={isSelected} isRound />}
            />
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
  card: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.cardTranslucent,
  },
  selected: { borderColor: colors.primary },
});
