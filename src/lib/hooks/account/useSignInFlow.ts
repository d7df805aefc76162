import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import type { User } from '@/lib/api/schema';
import { usePendingActionStore } from '@/lib/stores/pendingActionStore';
import type { RootRoutes } from '@/navigation/types';

import { useCurrentUser } from './useCurrentUser';
import { useMemberActions } from './useMemberActions';

const AUTH_ROUTE_NAMES: string[] = [
  'SignIn',
  'SignInCode',
  'SignInLink',
  'PasswordSignIn',
  'SetPassword',
  'DisplayName',
] satisfies (keyof RootRoutes)[];

/** The screens that keep nothing of an account in their state or parameters. */
const PUBLIC_ROUTE_NAMES: string[] = [
  'Tabs',
  'ClubDetail',
  'ClubEvents',
] satisfies (keyof RootRoutes)[];

interface SignInResult {
  user: User;
  /** Also closes the forms that the previous account left open. */
  isAccountSwitch: boolean;
}

/**
 * Returns a function that removes every sign-in screen from the stack. It then asks for a display
 * name if `user` has none, and otherwise resumes the guest's action.
 */
export function useFinishSignIn(): (result: SignInResult) => void {
  const navigation = useNavigation();
  const { resumePendingAction } = useMemberActions();

  return ({ user, isAccountSwitch }) => {
    Keyboard.dismiss();
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) =>
        isAccountSwitch ? PUBLIC_ROUTE_NAMES.includes(name) : !AUTH_ROUTE_NAMES.includes(name),
      );
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
    if (user.needsDisplayName) {
      navigation.navigate('DisplayName');
    } else {
      resumePendingAction();
    }
  };
}

/** Drops the guest's action when the user closes the calling screen. */
export function useDropPendingActionOnClose(): void {
  const navigation = useNavigation();

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        // A reset comes from `useFinishSignIn`, which still needs the action.
        if (data.action.type !== 'RESET') {
          usePendingActionStore.setState({ pending: null });
        }
      }),
    [navigation],
  );
}

/** Asks again, at each launch, a member who has not chosen a display name. Mount it once. */
export function useDisplayNamePrompt(): void {
  const navigation = useNavigation();
  const needsDisplayName = useCurrentUser()?.needsDisplayName;

  useEffect(() => {
    if (needsDisplayName) {
      navigation.navigate('DisplayName');
    }
  }, [navigation, needsDisplayName]);
}
