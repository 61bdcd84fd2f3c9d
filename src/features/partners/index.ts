import { PartnerLinksScreen } from './screens/PartnerLinksScreen';
import { PartnerProfileScreen } from './screens/PartnerProfileScreen';
import { PartnerSettingsScreen } from './screens/PartnerSettingsScreen';

export { CompatibilityRing } from './components/CompatibilityRing';
export { PartnersSection } from './components/PartnersSection';
export { useBestMatch } from './hooks/useBestMatch';

export const partnersScreens = {
  PartnerLinks: { component: PartnerLinksScreen },
  PartnerProfile: { component: PartnerProfileScreen },
  PartnerSettings: { component: PartnerSettingsScreen },
};
