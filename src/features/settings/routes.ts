export type SettingsRoutes = {
  Settings: undefined;
  PersonalDetails: undefined;
  About: undefined;
};
