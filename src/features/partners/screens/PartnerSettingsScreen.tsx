import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  type GymLocation,
  useGetPartnerSettingsQuery,
  useUpdatePartnerSettingsMutation,
} from '../../../api/api.generated';
import { ListCard } from '../../../components/common/ListCard';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/common/Screen';
import { StackHeader } from '../../../components/common/StackHeader';
import { SwitchRow } from '../../../components/common/SwitchRow';
import { LIMITS } from '../../../domain/limits.generated';
import { useFieldRules } from '../../../i18n/useFieldRules';
import type { ScreenProps } from '../../../navigation/routes';
import { BlockedLifters } from '../../moderation';
import { QueryContent, TextRequestSheet, useRequestFeedback } from '../../remoteData';
import { ConsentSheet } from '../components/ConsentSheet';

export function PartnerSettingsScreen({
  navigation,
}: ScreenProps<'PartnerSettings'>): ReactElement {
  const { t } = useTranslation();
  const rules = useFieldRules();
  const reportOutcome = useRequestFeedback();
  const query = useGetPartnerSettingsQuery();
  const [updateSettings, { isLoading: isSaving }] = useUpdatePartnerSettingsMutation();
  const [openSheet, setOpenSheet] = useState<'consent' | 'contactLine' | null>(null);

  function changeVisibility(isDiscoverable: boolean): void {
    if (isDiscoverable) setOpenSheet('consent');
    else void reportOutcome(updateSettings({ partnerSettingsUpdate: { isDiscoverable } }));
  }

  function describeLocation(gymLocation: GymLocation | null): string {
    if (!gymLocation) return t('partners.settings.notSet');
    return gymLocation.cityName ?? t('gymLocation.devicePosition');
  }

  return (
    <Screen header={<StackHeader title={t('partners.settings.title')} />}>
      <QueryContent query={query} skeletonHeights={[200]} isInline>
        {({ isDiscoverable, gymLocation, contactLine }) => (
          <>
            <ListCard>
              <SwitchRow
                icon="account-eye-outline"
                title={t('partners.settings.discoverable')}
                subtitle={t('partners.settings.discoverableHint')}
                isOn={isDiscoverable}
                isDisabled={isSaving}
                onChange={changeVisibility}
              />
              <ListRow
                icon="map-marker-outline"
                title={t('gymLocation.title')}
                subtitle={describeLocation(gymLocation)}
                onPress={() => navigation.navigate('GymLocation')}
              />
              <ListRow
                icon="message-text-outline"
                title={t('partners.contact.title')}
                subtitle={contactLine || t('partners.settings.notSet')}
                onPress={() => setOpenSheet('contactLine')}
              />
            </ListCard>
            <BlockedLifters />
          </>
        )}
      </QueryContent>
      {openSheet === 'consent' && <ConsentSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'contactLine' && (
        <TextRequestSheet
          title={t('partners.contact.title')}
          message={t('partners.contact.message')}
          field={{ label: t('partners.contact.label'), autoCapitalize: 'none', autoCorrect: false }}
          initialText={query.data?.contactLine}
          schema={rules.text(LIMITS.contactLine.max, { isOptional: true })}
          submitLabel={t('common.save')}
          onSubmit={(contactLine) => updateSettings({ partnerSettingsUpdate: { contactLine } })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </Screen>
  );
}
