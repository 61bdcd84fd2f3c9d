import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/common/EmptyState';
import { Screen } from '../../../components/common/Screen';

export function MissingWorkoutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <EmptyState
        icon="file-question-outline"
        title={t('workout.editor.missingTitle')}
        message={t('workout.editor.missingMessage')}
        action={{ label: t('common.back'), onPress: navigation.goBack }}
      />
    </Screen>
  );
}
