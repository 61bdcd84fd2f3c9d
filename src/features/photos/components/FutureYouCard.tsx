import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FutureYou } from '../../../api/api.generated';
import { AppText } from '../../../components/common/AppText';
import { Button } from '../../../components/common/Button';
import { Figure } from '../../../components/common/Figure';
import { HeroCard } from '../../../components/common/HeroCard';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { colors } from '../../../constants/theme';
import { convertFromKg } from '../../../domain/units';
import { useFormatters } from '../../../i18n/useFormatters';
import { useAppSelector } from '../../../store/hooks';
import { selectUnits } from '../../../store/rows/selectors';

export function FutureYouCard({ futureYou }: { futureYou: FutureYou | null }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate, formatFixed, formatPercent, formatWeight } = useFormatters();
  const unit = useAppSelector(selectUnits);

  return (
    <HeroCard color={colors.blue} testID="future-you">
      <SectionHeader title={t('photos.futureYou.title')} />
      {futureYou ? (
        <View>
          <Figure
            variant="title"
            value={formatFixed(convertFromKg(futureYou.weightKg, unit))}
            unit={t(`terms.unit.${unit}`)}
          />
          <AppText variant="detail" color={colors.textSecondary}>
            {t(`photos.futureYou.${futureYou.direction}`, {
              date: formatDate(futureYou.date, 'dayMonthLong'),
              rate: formatWeight(Math.abs(futureYou.weeklyRateKg), unit),
            })}
          </AppText>
          {futureYou.bodyFatPct !== null && (
            <AppText variant="detail" color={colors.textSecondary}>
              {t('photos.futureYou.bodyFat', { percent: formatPercent(futureYou.bodyFatPct, 1) })}
            </AppText>
          )}
        </View>
      ) : (
        <>
          <AppText variant="detail" color={colors.textSecondary}>
            {t('photos.futureYou.missing')}
          </AppText>
          <Button
            label={t('photos.futureYou.logWeight')}
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('BodyEntryForm')}
          />
        </>
      )}
    </HeroCard>
  );
}
