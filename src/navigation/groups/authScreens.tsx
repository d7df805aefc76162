export type AuthRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
  /** A link is outside input, so its token can be missing. */
  SignInLink: { token?: string } | undefined;
  PasswordSignIn: { email: string };
  /** Sign-up, forgotten password and a member's change of password are one flow. */
  SetPassword: { purpose: 'create' | 'reset' | 'change'; email?: string };
  DisplayName: undefined;
};

export function renderAuthScreens() {
  return null;
}
