export type AccountRoutes = {
  Account: undefined;
  ChangePassword: undefined;
  SetPassword: undefined;
  DeleteAccount: { hasPassword: boolean; linkedProviderNames: string[] };
  Privacy: undefined;
};
