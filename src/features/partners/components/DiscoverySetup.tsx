import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { EmptyState } from '../../../components/common/EmptyState';
import { PageIntro } from '../../../components/common/PageIntro';
import { spacing } from '../../../constants/theme';
import { GymLocationPicker } from '../../gymLocation';
import { ConsentSheet } from './ConsentSheet';
import { LinkOverview } from './LinkOverview';

/** Keeps the first search results visible above the keyboard. */
const RESULTS_CLEARANCE = 160;

/** The two steps before browsing: a gym location, then consent. */
export function DiscoverySetup({ hasGymLocation }: { hasGymLocation: boolean }): ReactElement {
  const { t } = useTranslation();
  const [isConsentVisible, setIsConsentVisible] = useState(false);

  return (
    <KeyboardAwareScrollView
      bottomOffset={RESULTS_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      <LinkOverview />
      {hasGymLocation ? (
        <EmptyState
          icon="account-search-outline"
          title={t('partners.setup.hiddenTitle')}
          message={t('partners.setup.hiddenMessage')}
          action={{ label: t('partners.setup.start'), onPress: () => setIsConsentVisible(true) }}
        />
      ) : (
        <>
          <PageIntro
            icon="map-marker-radius-outline"
            title={t('partners.setup.locationTitle')}
            message={t('gymLocation.privacy')}
          />
          <GymLocationPicker />
        </>
      )}
      {isConsentVisible && <ConsentSheet onClose={() => setIsConsentVisible(false)} />}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
