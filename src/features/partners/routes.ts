import type { PartnerLinks } from '../../api/api.generated';

export type PartnersRoutes = {
  PartnerSettings: undefined;
  PartnerProfile: { userId: string };
  PartnerLinks: { list: keyof PartnerLinks };
};
