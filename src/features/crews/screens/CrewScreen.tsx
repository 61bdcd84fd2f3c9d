import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useGetCrewQuery } from '../../../api/api.generated';
import { IconButton } from '../../../components/common/IconButton';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import type { ScreenProps } from '../../../navigation/routes';
import { FeedList } from '../../feed';
import { QueryContent } from '../../remoteData';
import { InviteCard } from '../components/InviteCard';
import { Leaderboard } from '../components/Leaderboard';
import { StreakCard } from '../components/StreakCard';

export function CrewScreen({ route, navigation }: ScreenProps<'Crew'>): ReactElement {
  const { t } = useTranslation();
  const { crewId } = route.params;
  // The week and "training now" also change with the clock, which sends no event.
  const query = useGetCrewQuery({ crewId }, { refetchOnMountOrArgChange: true });

  return (
    <Screen
      isScrollable={false}
      header={
        <StackHeader
          title={query.currentData?.name}
          actions={
            query.currentData && (
              <IconButton
                icon="account-multiple-plus-outline"
                label={t('crews.members.open')}
                onPress={() => navigation.navigate('CrewMembers', { crewId })}
              />
            )
          }
        />
      }
    >
      <QueryContent query={query} skeletonHeights={[150, 240, 72, 72]}>
        {(crew) => (
          <FeedList
            source={{ collection: 'crews', id: crewId }}
            header={
              <>
                <StreakCard crew={crew} />
                {crew.members.length > 1 ? <Leaderboard crew={crew} /> : <InviteCard crew={crew} />}
              </>
            }
            emptyMessage={t('crews.noWorkouts')}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
