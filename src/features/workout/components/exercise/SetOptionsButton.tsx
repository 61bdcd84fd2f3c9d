import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../../components/common/AppText';
import { Icon } from '../../../../components/common/Icon';
import { Touchable } from '../../../../components/common/Touchable';
import { colors, controlSizes, spacing } from '../../../../constants/theme';
import { useFormatters } from '../../../../i18n/useFormatters';
import { useAppSelector } from '../../../../store/hooks';
import { selectTrainingSettings } from '../../../../store/trainingSettings/selectors';
import { useReorderHandle } from '../../hooks/useReorderHandle';

const MAX_RPE_FONT_SCALE = 1.4;

interface SetOptionsButtonProps {
  label: string;
  rpe: number | null;
  onPress: () => void;
}

/** Opens a set's options, and drags the set on a long press. It shows the RPE where that is used. */
export function SetOptionsButton({ label, rpe, onPress }: SetOptionsButtonProps): ReactElement {
  const { t } = useTranslation();
  const { formatInput } = useFormatters();
  const handleProps = useReorderHandle();
  const { isRpeEnabled } = useAppSelector(selectTrainingSettings);

  return (
    <Touchable {...handleProps} aria-label={label} onPress={() => onPress()} style={styles.button}>
      {isRpeEnabled || rpe !== null ? (
        <>
          <AppText
            variant="micro"
            color={colors.textSecondary}
            maxFontSizeMultiplier={MAX_RPE_FONT_SCALE}
          >
            {t('workout.set.rpe')}
          </AppText>
          <AppText variant="detailStrong" maxFontSizeMultiplier={MAX_RPE_FONT_SCALE}>
            {formatInput(rpe) || '–'}
          </AppText>
        </>
      ) : (
        <Icon name="dots-vertical" color={colors.textSecondary} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: controlSizes.small,
    minHeight: controlSizes.medium,
    marginStart: -spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
