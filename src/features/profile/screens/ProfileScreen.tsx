import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { SectionHeader } from '../../../components/common/SectionHeader';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/rows/selectors';
import { ProfileIdentity } from '../components/ProfileIdentity';
import { ProfileStats } from '../components/ProfileStats';
import { TopRecords } from '../components/TopRecords';

const LINKS = [
  { route: 'BodyLog', titleKey: 'body.title', icon: 'scale-bathroom' },
  { route: 'Photos', titleKey: 'profile.photos', icon: 'camera-outline' },
  { route: 'FormChecks', titleKey: 'profile.formChecks', icon: 'video-outline' },
  { route: 'ExerciseLibrary', titleKey: 'profile.exercises', icon: 'dumbbell' },
] as const;

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const profile = useAppSelector(selectProfile);
  return (
    <Screen>
      {profile && <ProfileIdentity profile={profile} />}
      <ProfileStats />
      <TopRecords />
      <SectionHeader title={t('profile.more')} />
      <ListCard>
        {LINKS.map(({ route, titleKey, icon }) => (
          <ListRow
            key={route}
            title={t(titleKey)}
            icon={icon}
            onPress={() => navigation.navigate(route)}
            testID={`open-${route}`}
          />
        ))}
      </ListCard>
    </Screen>
  );
}
