export type AuthRoutes = {
  SignIn: undefined;
  SignInLink: { token: string };
  /** Sign-up, forgotten password and a member's change of password are one flow. */
  SetPassword: { purpose: 'create' | 'reset' | 'change'; email?: string };
};

export function renderAuthScreens() {
  return null;
}
