export type AuthRoutes = {
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email: string };
};
