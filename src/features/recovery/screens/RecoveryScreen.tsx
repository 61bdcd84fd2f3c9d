import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Divider } from '../../../components/common/Divider';
import { HeroCard } from '../../../components/common/HeroCard';
import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { getTrainingPlan } from '../../../domain/readiness';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectTodayCheckin } from '../../../store/recovery/selectors';
import { CheckinForm } from '../components/CheckinForm';
import { ReadinessBreakdown } from '../components/ReadinessBreakdown';
import { ReadinessHistory } from '../components/ReadinessHistory';
import { ReadinessSummary } from '../components/ReadinessSummary';
import { COLORS_BY_PLAN } from '../planColors';

export function RecoveryScreen({ navigation }: ScreenProps<'Recovery'>): ReactElement {
  const { t } = useTranslation();
  const checkin = useAppSelector(selectTodayCheckin);
  const [isEditing, setIsEditing] = useState(false);

  if (checkin === null || isEditing) return <CheckinForm onClose={() => setIsEditing(false)} />;

  const plan = getTrainingPlan(checkin.readiness);
  return (
    <Screen
      header={
        <StackHeader
          title={t('recovery.title')}
          actions={
            <IconButton
              icon="pencil-outline"
              label={t('recovery.editCheckin')}
              onPress={() => setIsEditing(true)}
            />
          }
        />
      }
      footer={<Button label={t('common.done')} onPress={navigation.goBack} />}
    >
      <HeroCard color={COLORS_BY_PLAN[plan]}>
        <ReadinessSummary checkin={checkin} />
        <Divider />
        <AppText variant="detail">{t(`recovery.planEffect.${plan}`)}</AppText>
      </HeroCard>
      <ReadinessBreakdown checkin={checkin} />
      <ReadinessHistory />
    </Screen>
  );
}
