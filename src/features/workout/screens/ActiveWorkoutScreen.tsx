import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/common/Button';
import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { ActiveFinishSheet } from '../components/finish/ActiveFinishSheet';
import { ContinueButton } from '../components/overview/ContinueButton';
import { ExerciseList } from '../components/overview/ExerciseList';
import { LiveStats } from '../components/overview/LiveStats';
import { PlanCard } from '../components/overview/PlanCard';
import { WorkoutNameInput } from '../components/overview/WorkoutNameInput';
import { RestTimerPill } from '../components/rest/RestTimerPill';

export function ActiveWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isFinishing, setIsFinishing] = useState(false);
  const startFinishing = (): void => setIsFinishing(true);

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          isDismissible
          backLabel={t('workout.minimize')}
          actions={
            <>
              <IconButton
                icon="cog-outline"
                label={t('workout.settings.title')}
                onPress={() => navigation.navigate('TrainingSettings')}
              />
              <Button
                label={t('workout.finish.action')}
                variant="outline"
                size="small"
                onPress={startFinishing}
              />
            </>
          }
        />
      }
      footer={
        <>
          <RestTimerPill />
          <ContinueButton onFinish={startFinishing} />
        </>
      }
    >
      <ExerciseList>
        <WorkoutNameInput />
        <LiveStats />
        <PlanCard />
      </ExerciseList>
      {isFinishing && <ActiveFinishSheet onClose={() => setIsFinishing(false)} />}
    </Screen>
  );
}
