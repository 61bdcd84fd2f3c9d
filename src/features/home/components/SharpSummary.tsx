import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RingSummary } from '../../../components/charts/RingSummary';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { colors } from '../../../constants/theme';
import type { RecoveryCheckin } from '../../../domain/types';
import { ReadinessSummary } from '../../recovery';

interface SharpSummaryProps {
  checkin: RecoveryCheckin | null;
  /** Whether checking in is the screen's main action. */
  isPrimary: boolean;
}

export function SharpSummary({ checkin, isPrimary }: SharpSummaryProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openRecovery = (): void => navigation.navigate('Recovery');

  if (checkin) {
    return (
      <Touchable onPress={openRecovery}>
        <ReadinessSummary checkin={checkin} />
      </Touchable>
    );
  }

  return (
    <>
      <RingSummary
        title={t('recovery.question')}
        message={t('recovery.questionHint')}
        fraction={0}
        color={colors.violet}
        ringContent={<Icon name="weather-night" size={32} color={colors.violetLight} />}
      />
      <Button
        label={t('recovery.checkIn')}
        variant={isPrimary ? 'primary' : 'secondary'}
        onPress={openRecovery}
      />
    </>
  );
}
