import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { insertClub } from '@dev/fake-api/factories';
import {
  fillField,
  findButton,
  findHeading,
  pressControl,
  type TestApp,
} from '@dev/testing/testApp';

export const EMAIL = 'mara@example.com';

/** Launches the app on Kesselraum, and presses one of its member actions. */
export async function startClubAction(app: TestApp, actionName: string) {
  const club = insertClub(app.database, { name: 'Kesselraum' });
  await app.launch(`clubs/${club.id}`);
  await pressControl(actionName);
  return club;
}

export async function requestSignInLink(email = EMAIL): Promise<void> {
  await fillField('E-mail address', email);
  await pressControl('Send me a sign-in link');
}

/** Delivers a mail's link to the running app. */
export async function openSignInLink(token: string): Promise<void> {
  const listener = jest.mocked(Linking.addEventListener).mock.lastCall?.[1];
  await act(async () => listener?.({ url: `nightpin://sign-in?token=${token}` }));
}

/** Waits until Rate has loaded, and returns its heading for Kesselraum. */
export async function findRateHeading() {
  await findButton('Save');
  return findHeading('How was Kesselraum?');
}
