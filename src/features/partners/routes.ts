export type PartnersRoutes = {
  PartnerSettings: undefined;
  PartnerProfile: { userId: string };
};
