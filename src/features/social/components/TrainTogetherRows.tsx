import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type CrewSummary, useListPartnerLinksQuery } from '../../../api/api.generated';
import { Avatar } from '../../../components/common/Avatar';
import { ListRow } from '../../../components/common/ListRow';
import { colors } from '../../../constants/theme';
import { joinDetails } from '../../../i18n/bidi';
import { TrainingNowBadge, useCrewTexts } from '../../crews';
import { CompatibilityRing, useBestMatch } from '../../partners';

export function TrainTogetherRows({ crews }: { crews: readonly CrewSummary[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { describeStreak, describeWeek } = useCrewTexts();
  const requestCount = useListPartnerLinksQuery().data?.incoming.length ?? 0;
  const bestMatch = useBestMatch();
  const [leadingCrew] = [...crews].sort(
    (first, second) => second.streakWeekCount - first.streakWeekCount,
  );

  function openSocial(segment: 'partners' | 'crews'): void {
    navigation.navigate('Tabs', { screen: 'Social', params: { segment } });
  }

  return (
    <View>
      <TrainingNowBadge members={crews.flatMap((crew) => crew.members)} />
      {leadingCrew ? (
        <ListRow
          icon="fire"
          iconColor={colors.orange}
          title={joinDetails([leadingCrew.name, describeStreak(leadingCrew)])}
          subtitle={describeWeek(leadingCrew)}
          onPress={() => navigation.navigate('Crew', { crewId: leadingCrew.id })}
        />
      ) : (
        <ListRow
          icon="account-group-outline"
          iconColor={colors.orange}
          title={t('crews.empty.title')}
          subtitle={t('social.home.crewHint')}
          onPress={() => openSocial('crews')}
        />
      )}
      {requestCount > 0 && (
        <ListRow
          icon="account-plus-outline"
          iconColor={colors.violet}
          title={t('social.home.requestCount', { count: requestCount })}
          onPress={() => openSocial('partners')}
        />
      )}
      {bestMatch ? (
        <ListRow
          leading={<Avatar name={bestMatch.displayName} size={40} />}
          title={bestMatch.displayName}
          subtitle={t('social.home.bestMatch')}
          trailing={<CompatibilityRing compatibility={bestMatch.compatibility} />}
          onPress={() => navigation.navigate('PartnerProfile', { userId: bestMatch.userId })}
        />
      ) : (
        <ListRow
          icon="account-search-outline"
          iconColor={colors.blue}
          title={t('partners.setup.start')}
          subtitle={t('social.home.partnerHint')}
          onPress={() => openSocial('partners')}
        />
      )}
    </View>
  );
}
