import { useField } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { Touchable } from '../../../components/common/Touchable';
import { colors, controlSizes, radii, spacing } from '../../../constants/theme';
import { LIMITS } from '../../../domain/limits.generated';
import { useServices } from '../../../services/ServicesContext';
import { SCALE_LEVELS, useAnswerText } from '../hooks/useAnswerText';

/** A question answered from 1 to 5. `factor` is its key in the enclosing Formik form. */
export function ScaleQuestion({ factor }: { factor: 'sleepQuality' | 'soreness' }): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const getAnswerText = useAnswerText();
  const [{ value }, { touched, error }, { setValue }] = useField<number | null>(factor);
  const title = t(`recovery.factor.${factor}`);

  function selectLevel(level: number): void {
    haptics.playSelection();
    void setValue(level);
  }

  return (
    <Card>
      <SectionHeader title={title} detail={value ? getAnswerText(factor, value) : undefined} />
      <View role="radiogroup" aria-label={title} style={styles.levels}>
        {SCALE_LEVELS.map((level) => (
          <Touchable
            key={level}
            role="radio"
            aria-checked={level === value}
            aria-label={`${level}, ${getAnswerText(factor, level)}`}
            onPress={() => selectLevel(level)}
            testID={`${factor}-${level}`}
            style={[styles.level, level === value && styles.selected]}
          >
            <AppText variant="bodyStrong" color={level === value ? colors.onPrimary : colors.text}>
              {level}
            </AppText>
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.anchors}>
        {[LIMITS[factor].min, LIMITS[factor].max].map((level) => (
          <AppText key={level} variant="caption" color={colors.textSecondary} style={styles.anchor}>
            {getAnswerText(factor, level)}
          </AppText>
        ))}
      </View>
      {touched && error ? (
        <AppText variant="caption" color={colors.redLight} role="alert">
          {error}
        </AppText>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  levels: { flexDirection: 'row', gap: spacing.sm },
  level: {
    flex: 1,
    minHeight: controlSizes.medium,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.primary },
  anchors: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.md },
  anchor: { flexShrink: 1 },
});
