import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/common/Card';
import { IconButton } from '../../../components/common/IconButton';
import { ListRow } from '../../../components/common/ListRow';
import { colors, spacing } from '../../../constants/theme';
import { resolveAdjustment } from '../../../store/food/thunks';
import { useAppDispatch } from '../../../store/hooks';

export function AdjustmentOffer(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <Card color={colors.violet} style={styles.card}>
      <ListRow
        icon="auto-fix"
        iconColor={colors.violet}
        title={t('food.adjustment.offerTitle')}
        subtitle={t('food.adjustment.description')}
        onPress={() => navigation.navigate('FoodAdjustment')}
        action={
          <IconButton
            icon="close"
            variant="ghost"
            label={t('common.notNow')}
            onPress={() => void dispatch(resolveAdjustment(null))}
          />
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xxs, paddingEnd: spacing.xs },
});
