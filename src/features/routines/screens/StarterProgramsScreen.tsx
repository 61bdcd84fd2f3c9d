import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { Divider } from '../../../components/common/Divider';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors } from '../../../constants/theme';
import { getStarterExercises, STARTER_PROGRAMS } from '../../../domain/starterPrograms';
import type { StarterProgram } from '../../../domain/starterPrograms';
import { joinDetails } from '../../../i18n/bidi';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppDispatch } from '../../../store/hooks';
import { addRoutines } from '../../../store/routines/thunks';
import { useExerciseName } from '../../exercises';

export function StarterProgramsScreen({
  navigation,
}: ScreenProps<'StarterPrograms'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const getExerciseName = useExerciseName();
  const [isSaving, setIsSaving] = useState(false);

  async function addProgram({ routineIds }: StarterProgram): Promise<void> {
    const routines = routineIds.map((id) => ({
      name: t(`routines.starter.routines.${id}`),
      exercises: getStarterExercises(id),
    }));
    setIsSaving(true);
    if (await dispatch(addRoutines(routines))) navigation.goBack();
    else setIsSaving(false);
  }

  return (
    <Screen header={<StackHeader title={t('routines.starter.title')} />}>
      {STARTER_PROGRAMS.map((program) => (
        <Card key={program.id} testID={`program-${program.id}`}>
          <View>
            <AppText variant="subheading" role="heading">
              {t(`routines.starter.programs.${program.id}.name`)}
            </AppText>
            <AppText variant="detail" color={colors.violet}>
              {t(`routines.starter.programs.${program.id}.description`)}
            </AppText>
          </View>
          <Divider />
          {program.routineIds.map((id) => (
            <View key={id}>
              <AppText variant="detailStrong">{t(`routines.starter.routines.${id}`)}</AppText>
              <AppText variant="caption" color={colors.textSecondary}>
                {joinDetails(
                  getStarterExercises(id).map(({ exerciseId }) => getExerciseName(exerciseId)),
                )}
              </AppText>
            </View>
          ))}
          <Button
            label={t('routines.starter.add')}
            variant="secondary"
            size="medium"
            isDisabled={isSaving}
            onPress={() => void addProgram(program)}
          />
        </Card>
      ))}
    </Screen>
  );
}
