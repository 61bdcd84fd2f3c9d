import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { HeroCard } from '../../../components/common/HeroCard';
import { IconCircle } from '../../../components/common/IconCircle';
import { colors, spacing } from '../../../constants/theme';
import type { Routine } from '../../../domain/types';
import { StartWorkoutButton } from './StartWorkoutButton';

export function FirstWorkoutCard({ routine }: { routine: Routine | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeroCard style={styles.card}>
      <View style={styles.introduction}>
        <IconCircle icon="weight-lifter" color={colors.violet} size={64} />
        <AppText variant="heading" role="heading" isCentered>
          {t('home.firstWorkout.title')}
        </AppText>
        <AppText variant="detail" color={colors.textSecondary} isCentered>
          {t('home.firstWorkout.message')}
        </AppText>
      </View>
      <StartWorkoutButton routine={routine} />
      <Button
        label={t('home.firstWorkout.import')}
        icon="tray-arrow-down"
        variant="ghost"
        size="small"
        onPress={() => navigation.navigate('Import')}
      />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.sm },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingBottom: spacing.sm },
});
