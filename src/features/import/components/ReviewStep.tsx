import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { colors, spacing } from '../../../constants/theme';
import type { ExerciseChoice } from '../../../domain/import/types';
import type { ReviewItem } from '../hooks/useImportDraft';
import { ExerciseChoiceSheet } from './ExerciseChoiceSheet';
import { ReviewCard } from './ReviewCard';
import { StepScreen } from './StepScreen';

type Entry = ReviewItem | 'new' | 'matched';

interface ReviewStepProps {
  items: readonly ReviewItem[];
  footer: ReactNode;
  onChoose: (sourceKey: string, choice: ExerciseChoice) => void;
  onBack: () => void;
}

/** An item stays in its section after a choice, so that the list does not move under the finger. */
function listEntries(items: readonly ReviewItem[]): Entry[] {
  const newItems = items.filter(({ exerciseId }) => exerciseId === null);
  const matchedItems = items.filter(({ exerciseId }) => exerciseId !== null);
  return [
    ...(newItems.length > 0 ? ['new' as const, ...newItems] : []),
    ...(matchedItems.length > 0 ? ['matched' as const, ...matchedItems] : []),
  ];
}

export function ReviewStep({ items, footer, onChoose, onBack }: ReviewStepProps): ReactElement {
  const { t } = useTranslation();
  const [editedItem, setEditedItem] = useState<ReviewItem | null>(null);

  function renderEntry(entry: Entry): ReactElement {
    if (typeof entry !== 'string') {
      return (
        <ReviewCard
          item={entry}
          onPress={() => setEditedItem(entry)}
          onChoose={(choice) => onChoose(entry.source.key, choice)}
        />
      );
    }
    return (
      <View style={styles.heading}>
        <SectionHeader title={t(`import.review.${entry}Heading`)} />
        {entry === 'new' && (
          <AppText variant="detail" color={colors.textSecondary}>
            {t('import.review.newMessage')}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <StepScreen
      title={t('import.preview.review')}
      isScrollable={false}
      footer={footer}
      onBack={onBack}
    >
      <FlashList
        data={listEntries(items)}
        keyExtractor={(entry) => (typeof entry === 'string' ? entry : entry.source.key)}
        getItemType={(entry) => typeof entry}
        renderItem={({ item }) => renderEntry(item)}
        contentContainerStyle={styles.list}
      />
      {editedItem && (
        <ExerciseChoiceSheet
          item={editedItem}
          onChoose={(choice) => onChoose(editedItem.source.key, choice)}
          onClose={() => setEditedItem(null)}
        />
      )}
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  heading: { paddingBottom: spacing.md },
});
