import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { ProgressBar } from '../../../components/common/ProgressBar';
import { Screen } from '../../../components/common/Screen';
import { colors, spacing } from '../../../constants/theme';
import { useFormatters } from '../../../i18n/useFormatters';

interface ProgressStepProps {
  title: string;
  fraction: number;
}

export function ProgressStep({ title, fraction }: ProgressStepProps): ReactElement {
  const { formatPercent } = useFormatters();
  return (
    <Screen accentColor={colors.violet} contentStyle={styles.content}>
      <AppText variant="display" isCentered isTabular>
        {formatPercent(fraction * 100, 0)}
      </AppText>
      <ProgressBar fraction={fraction} label={title} color={colors.violet} />
      <AppText color={colors.textSecondary} isCentered aria-live="polite">
        {title}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.lg, paddingHorizontal: 48 },
});
