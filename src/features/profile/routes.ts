export type ProfileRoutes = {
  PersonalRecords: undefined;
};
