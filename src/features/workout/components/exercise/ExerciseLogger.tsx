import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../../components/common/Button';
import { Screen } from '../../../../components/common/Screen';
import { StackHeader } from '../../../../components/common/StackHeader';
import { colors } from '../../../../constants/theme';
import { findExerciseGroup } from '../../../../domain/draft/progress';
import { useDraftKind, useDraftSelector } from '../../hooks/useDraft';
import { FocusControlsContext, useFieldFocus } from '../../hooks/useFieldFocus';
import { ElapsedClock } from '../ElapsedClock';
import { ActiveFinishSheet } from '../finish/ActiveFinishSheet';
import { RestTimerPill } from '../rest/RestTimerPill';
import { ExerciseSection } from './ExerciseSection';
import { KeyboardBar } from './KeyboardBar';
import { NextStepButtons } from './NextStepButtons';
import { SetScrollView } from './SetScrollView';

/** The sets of one exercise, or of all the exercises in its superset. */
export function ExerciseLogger({ exerciseKey }: { exerciseKey: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = useDraftKind();
  const { focusedAddress, controls } = useFieldFocus(kind);
  const [isFinishing, setIsFinishing] = useState(false);
  const startedAtMs = useDraftSelector((draft) => draft.startedAtMs);
  const groupKeys = useDraftSelector((draft) =>
    findExerciseGroup(draft, exerciseKey).map(({ key }) => key),
  );
  const startFinishing = (): void => setIsFinishing(true);

  const isRemoved = groupKeys?.length === 0;
  useEffect(() => {
    if (isRemoved) navigation.goBack();
  }, [isRemoved, navigation]);

  const liveActions = kind === 'activeWorkout' && startedAtMs !== undefined && (
    <>
      <ElapsedClock startedAtMs={startedAtMs} variant="detailStrong" color={colors.textSecondary} />
      <Button
        label={t('workout.finish.action')}
        variant="outline"
        size="small"
        onPress={startFinishing}
      />
    </>
  );
  const footer = focusedAddress ? (
    <KeyboardBar address={focusedAddress} />
  ) : (
    <>
      <RestTimerPill />
      <NextStepButtons exerciseKey={exerciseKey} onFinish={startFinishing} />
    </>
  );

  return (
    <FocusControlsContext value={controls}>
      <Screen isScrollable={false} header={<StackHeader actions={liveActions} />} footer={footer}>
        <SetScrollView exerciseKey={exerciseKey} focusedAddress={focusedAddress}>
          {groupKeys?.map((key) => (
            <ExerciseSection key={key} exerciseKey={key} />
          ))}
        </SetScrollView>
        {isFinishing && <ActiveFinishSheet onClose={() => setIsFinishing(false)} />}
      </Screen>
    </FocusControlsContext>
  );
}
