import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { colors, spacing } from '../../../constants/theme';
import { StepScreen } from './StepScreen';

interface QuestionStepProps {
  heading: string;
  message: string;
  children: ReactNode;
  /** Null until the question is answered. */
  onContinue: (() => void) | null;
  onBack: () => void;
}

export function QuestionStep({
  heading,
  message,
  children,
  onContinue,
  onBack,
}: QuestionStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <StepScreen
      onBack={onBack}
      footer={
        <Button
          label={t('common.continue')}
          isDisabled={onContinue === null}
          onPress={() => onContinue?.()}
        />
      }
    >
      <View style={styles.texts}>
        <AppText variant="heading" role="heading">
          {heading}
        </AppText>
        <AppText color={colors.textSecondary}>{message}</AppText>
      </View>
      {children}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  texts: { gap: spacing.xs, paddingVertical: spacing.md },
});
