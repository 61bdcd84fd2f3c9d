import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { ChoiceField } from '../../../components/common/forms/ChoiceField';
import { ListCard } from '../../../components/common/ListCard';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { REST_SECONDS_OPTIONS } from '../../../domain/trainingSettings';
import type { TrainingSettings } from '../../../domain/types';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { saveRow } from '../../../store/rows/thunks';
import { selectTrainingSettings } from '../../../store/trainingSettings/selectors';
import { PlateSettings } from '../components/settings/PlateSettings';
import { RestAlertRow } from '../components/settings/RestAlertRow';
import { useRestLabel } from '../hooks/useRestLabel';

export function TrainingSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const getRestLabel = useRestLabel();
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectTrainingSettings);

  function saveSettings(changedSettings: TrainingSettings): void {
    void dispatch(saveRow('trainingSettings', changedSettings));
  }

  return (
    <Screen header={<StackHeader title={t('workout.settings.title')} />}>
      <Card>
        <ChoiceField<number>
          label={t('workout.settings.defaultRest')}
          hint={t('workout.settings.defaultRestHint')}
          options={REST_SECONDS_OPTIONS.map((value) => ({ value, label: getRestLabel(value) }))}
          value={settings.defaultRestSeconds}
          onChange={(defaultRestSeconds) => saveSettings({ ...settings, defaultRestSeconds })}
        />
      </Card>
      <RestAlertRow />
      <ListCard>
        <SwitchRow
          icon="gauge"
          title={t('workout.settings.rpe')}
          subtitle={t('workout.settings.rpeHint')}
          isOn={settings.isRpeEnabled}
          onChange={(isRpeEnabled) => saveSettings({ ...settings, isRpeEnabled })}
        />
      </ListCard>
      <PlateSettings settings={settings} onChange={saveSettings} />
    </Screen>
  );
}
