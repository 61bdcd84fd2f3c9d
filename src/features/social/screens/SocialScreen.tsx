import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../../components/common/IconButton';
import { LargeHeader } from '../../../components/common/LargeHeader';
import { Screen } from '../../../components/common/Screen';
import { SegmentChips } from '../../../components/common/SegmentChips';
import type { TabRoutes } from '../../../navigation/routes';
import { AddCrewSheet, type AddCrewStep, CrewsSection } from '../../crews';
import { PartnersSection } from '../../partners';
import { useHeartAnnouncement } from '../hooks/useHeartAnnouncement';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';

export function SocialScreen({
  route,
  navigation: tabNavigation,
}: BottomTabScreenProps<TabRoutes, 'Social'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [addCrewStep, setAddCrewStep] = useState<AddCrewStep | null>(null);
  const segment = route.params?.segment ?? 'partners';
  useHeartAnnouncement();
  useRefetchOnFocus();

  const action =
    segment === 'partners' ? (
      <IconButton
        icon="tune-variant"
        label={t('partners.settings.title')}
        onPress={() => navigation.navigate('PartnerSettings')}
      />
    ) : (
      <IconButton icon="plus" label={t('crews.add')} onPress={() => setAddCrewStep('choose')} />
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <LargeHeader title={t('common.tabs.social')} actions={action} />
          <SegmentChips
            options={[
              { value: 'partners', label: t('partners.title') },
              { value: 'crews', label: t('crews.title') },
            ]}
            value={segment}
            onChange={(nextSegment) => tabNavigation.setParams({ segment: nextSegment })}
          />
        </>
      }
    >
      {segment === 'partners' ? <PartnersSection /> : <CrewsSection onAddCrew={setAddCrewStep} />}
      <AddCrewSheet step={addCrewStep} onChangeStep={setAddCrewStep} />
    </Screen>
  );
}
