import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../../components/common/Avatar';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { colors } from '../../../constants/theme';
import { isolateText } from '../../../i18n/bidi';
import type { ScreenProps } from '../../../navigation/routes';
import { useAppSelector } from '../../../store/hooks';
import { selectProfile } from '../../../store/rows/selectors';
import { selectEmail } from '../../../store/session/selectors';
import { SignOutButton } from '../../account';
import { PreferenceSection } from '../components/PreferenceSection';

const LINK_SECTIONS = [
  {
    titleKey: 'settings.training',
    links: [
      { route: 'TrainingSettings', titleKey: 'settings.trainingSettings', icon: 'timer-outline' },
      { route: 'ExerciseLibrary', titleKey: 'settings.exerciseLibrary', icon: 'dumbbell' },
    ],
  },
  {
    titleKey: 'common.tabs.social',
    links: [
      { route: 'GymLocation', titleKey: 'settings.gymLocation', icon: 'map-marker-outline' },
      { route: 'PartnerSettings', titleKey: 'settings.partnerSettings', icon: 'eye-outline' },
    ],
  },
  {
    titleKey: 'settings.data',
    links: [
      { route: 'Import', titleKey: 'settings.import', icon: 'tray-arrow-down' },
      { route: 'Export', titleKey: 'settings.export', icon: 'tray-arrow-up' },
      { route: 'SyncStatus', titleKey: 'settings.sync', icon: 'cloud-sync-outline' },
      { route: 'Privacy', titleKey: 'account.privacy.title', icon: 'shield-lock-outline' },
      { route: 'About', titleKey: 'settings.about.title', icon: 'information-outline' },
    ],
  },
] as const;

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement | null {
  const { t } = useTranslation();
  const profile = useAppSelector(selectProfile);
  const email = useAppSelector(selectEmail);
  if (!profile) return null;

  return (
    <Screen header={<StackHeader title={t('settings.title')} />}>
      <ListCard>
        <ListRow
          leading={<Avatar name={profile.displayName} size={40} color={colors.violet} />}
          title={profile.displayName}
          subtitle={t('settings.personalDetails')}
          onPress={() => navigation.navigate('PersonalDetails')}
          testID="settings-PersonalDetails"
        />
        <ListRow
          icon="key-outline"
          title={t('account.title')}
          subtitle={isolateText(email ?? '')}
          onPress={() => navigation.navigate('Account')}
          testID="settings-Account"
        />
      </ListCard>
      <PreferenceSection profile={profile} />
      {LINK_SECTIONS.map((section) => (
        <ListSection key={section.titleKey} title={t(section.titleKey)}>
          {section.links.map(({ route, titleKey, icon }) => (
            <ListRow
              key={route}
              icon={icon}
              title={t(titleKey)}
              onPress={() => navigation.navigate(route)}
              testID={`settings-${route}`}
            />
          ))}
        </ListSection>
      ))}
      <SignOutButton variant="secondary" />
    </Screen>
  );
}
