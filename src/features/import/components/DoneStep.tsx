import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { IconCircle } from '../../../components/common/IconCircle';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors } from '../../../constants/theme';
import type { ImportPlan } from '../../../domain/import/planImport';
import { useServices } from '../../../services/ServicesContext';
import { useUndoImport } from '../hooks/useUndoImport';

interface DoneStepProps {
  plan: ImportPlan;
  onUndone: () => void;
}

export function DoneStep({ plan, onUndone }: DoneStepProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const undoImport = useUndoImport();
  const workoutCount = plan.workouts.length;

  useEffect(() => haptics.playSuccess(), [haptics]);

  function openAnalytics(): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Analytics', params: { segment: 'power' } },
      { pop: true },
    );
  }

  async function handleUndo(): Promise<void> {
    if (await undoImport(plan.importId, workoutCount)) onUndone();
  }

  return (
    <Screen
      accentColor={colors.green}
      header={<StackHeader />}
      contentStyle={styles.content}
      footer={
        <>
          <Button label={t('import.done.seeTrends')} onPress={openAnalytics} />
          <Button label={t('import.undo.action')} variant="ghost" onPress={handleUndo} />
        </>
      }
    >
      <IconCircle icon="check" color={colors.green} size={88} />
      <AppText variant="title" role="heading" isCentered>
        {t('import.done.heading', { count: workoutCount })}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {t('import.done.message')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: 32 },
});
