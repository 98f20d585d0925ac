export type AccountsTabs = { Profile: undefined; Team: undefined };

export type AccountsScreens = {
  SignIn: undefined;
  SignUp: undefined;
  VerifyEmail: undefined;
  ForgotPassword: undefined;
  ResetPassword: undefined;
  Setup: { token?: string } | undefined;
  ChangePassword: undefined;
  SignIns: undefined;
  DeleteAccount: undefined;
};
