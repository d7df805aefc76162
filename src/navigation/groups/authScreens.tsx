import { DisplayNameScreen } from '@/screens/auth/DisplayNameScreen';
import { PasswordSignInScreen } from '@/screens/auth/PasswordSignInScreen';
import { SetPasswordScreen } from '@/screens/auth/SetPasswordScreen';
import { SignInCodeScreen } from '@/screens/auth/SignInCodeScreen';
import { SignInLinkScreen } from '@/screens/auth/SignInLinkScreen';
import { SignInScreen } from '@/screens/auth/SignInScreen';

import { formScreenOptions, Stack } from '../Stack';

export function renderAuthScreens() {
  return (
    <Stack.Group>
      <Stack.Screen name="SignIn" component={SignInScreen} options={formScreenOptions} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
      <Stack.Screen name="SignInLink" component={SignInLinkScreen} options={formScreenOptions} />
      <Stack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
      <Stack.Screen name="SetPassword" component={SetPasswordScreen} />
      <Stack.Screen name="DisplayName" component={DisplayNameScreen} options={formScreenOptions} />
    </Stack.Group>
  );
}
