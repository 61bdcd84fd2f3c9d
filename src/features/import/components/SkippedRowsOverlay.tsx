import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Divider } from '../../../components/common/Divider';
import { ListRow } from '../../../components/common/ListRow';
import { FullScreenOverlay } from '../../../components/common/overlays/FullScreenOverlay';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { spacing } from '../../../constants/theme';
import type { SkippedRow } from '../../../domain/import/types';
import { LIMITS } from '../../../domain/limits.generated';
import { isolateText } from '../../../i18n/bidi';

const REASON_PARAMS = {
  maxReps: LIMITS.reps.max,
  maxWeightKg: LIMITS.weightKg.max,
  maxSets: LIMITS.workoutSetCount.max,
};

interface SkippedRowsOverlayProps {
  rows: readonly SkippedRow[];
  isVisible: boolean;
  onClose: () => void;
}

export function SkippedRowsOverlay({
  rows,
  isVisible,
  onClose,
}: SkippedRowsOverlayProps): ReactElement {
  const { t } = useTranslation();
  const title = t('import.skipped.title');
  return (
    <FullScreenOverlay isVisible={isVisible} onClose={onClose} label={title}>
      <Screen
        isScrollable={false}
        header={<StackHeader title={title} isDismissible onBack={onClose} />}
      >
        <FlashList
          data={rows}
          keyExtractor={({ lineNumber }) => String(lineNumber)}
          renderItem={({ item }) => (
            <ListRow
              title={isolateText(item.value)}
              subtitle={t(`import.skipped.reasons.${item.reason}`, REASON_PARAMS)}
              value={t('import.skipped.line', { line: item.lineNumber })}
            />
          )}
          ItemSeparatorComponent={Divider}
          contentContainerStyle={styles.list}
        />
      </Screen>
    </FullScreenOverlay>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
