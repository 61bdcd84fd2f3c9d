import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { colors } from '../../../constants/theme';

export function NeedsWeightCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card color={colors.blue}>
      <EmptyState
        icon="scale-bathroom"
        title={t('food.needsWeight.title')}
        message={t('food.needsWeight.message')}
        action={{
          label: t('food.needsWeight.action'),
          onPress: () => navigation.navigate('BodyEntryForm'),
        }}
        isCompact
      />
    </Card>
  );
}
