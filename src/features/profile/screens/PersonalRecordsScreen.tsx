import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { ListCard } from '../../../components/common/ListCard';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors, spacing } from '../../../constants/theme';
import { useAppSelector } from '../../../store/hooks';
import { selectRankedRecords } from '../../../store/stats/recordSelectors';
import { ExerciseRecordRow } from '../components/ExerciseRecordRow';
import { NoRecords } from '../components/NoRecords';

export function PersonalRecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const records = useAppSelector(selectRankedRecords);
  return (
    <Screen header={<StackHeader title={t('profile.records')} />} isScrollable={false}>
      {records.length === 0 ? (
        <NoRecords />
      ) : (
        <FlashList
          data={records}
          keyExtractor={(record) => record.exerciseId}
          contentContainerStyle={styles.content}
          ListHeaderComponent={
            <AppText
              variant="detail"
              color={colors.textSecondary}
              isCentered
              style={styles.explanation}
            >
              {t('profile.recordsExplanation')}
            </AppText>
          }
          renderItem={({ item }) => (
            <View style={styles.item}>
              <ListCard>
                <ExerciseRecordRow record={item} />
              </ListCard>
            </View>
          )}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  explanation: { paddingBottom: spacing.md },
  item: { paddingBottom: spacing.sm },
});
