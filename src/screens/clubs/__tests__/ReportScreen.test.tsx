import { screen, waitFor } from '@testing-library/react-native';

import { textRules } from '@/constants/textRules';
import { ApiError } from '@/lib/api/errors';
import { insertRating, insertUser } from '@dev/fake-api/factories';
import { fillField, findButton, pressControl } from '@dev/testing/testApp';

import { createClubTestApp } from './clubTestApp';

async function openClubReport() {
  const app = createClubTestApp();
  app.signInAsMember();
  await app.launchOnClub();
  await pressControl('More options');
  await pressControl('Report a problem');
  return app;
}

async function openRatingMenu() {
  const app = createClubTestApp();
  const author = insertUser(app.database, { displayName: 'Jonas' });
  const rating = insertRating(app.database, { clubId: app.club.id, author });
  app.signInAsMember();
  await app.launchOnClub();
  await pressControl('Options for Jonas’s rating');
  return { ...app, rating };
}

async function submitReport(reason: string, details = '') {
  await pressControl(reason, 'radio');
  await fillField(/^Tell us more/, details);
  await pressControl('Send report');
}

async function sendReport(reason: string, details?: string) {
  await submitReport(reason, details);
  await screen.findByText('Thanks. A moderator will take a look.');
}

test('a club is reported as closed', async () => {
  const { database, club } = await openClubReport();

  await sendReport('Closed permanently');

  expect(database.reports).toMatchObject([
    { targetType: 'club', targetId: club.id, reason: 'Closed permanently' },
  ]);
});

test('a rating is reported from its menu', async () => {
  const { database, rating } = await openRatingMenu();

  await pressControl('Report this rating');
  await sendReport('Offensive or hateful');

  expect(database.reports).toMatchObject([{ targetType: 'rating', targetId: rating.id }]);
});

test('a user is reported from the menu of their rating', async () => {
  const { database, rating } = await openRatingMenu();

  await pressControl('Report Jonas');
  await sendReport('Harassment or hate');

  expect(database.reports).toMatchObject([{ targetType: 'user', targetId: rating.author.id }]);
});

test('sending returns to Club detail', async () => {
  await openClubReport();

  await sendReport('Wrong details', 'It opens at 22:00.');

  expect(await findButton('Navigate')).toBeOnTheScreen();
});

test('the details follow the common reason', async () => {
  const { database } = await openClubReport();

  await sendReport('Wrong details', '  It opens at 22:00.\n');

  expect(database.reports[0]?.reason).toBe('Wrong details: It opens at 22:00.');
});

test('the longest details still fit the API’s limit', async () => {
  const { database } = await openClubReport();

  await sendReport('Duplicate of another club', 'x'.repeat(450));

  expect(database.reports[0]?.reason.length).toBeLessThanOrEqual(textRules.reason.maxLength);
});

test('"Something else" sends only the details', async () => {
  const { database } = await openClubReport();

  await sendReport('Something else', 'It is a restaurant.');

  expect(database.reports[0]?.reason).toBe('It is a restaurant.');
});

test('"Something else" requires details', async () => {
  await openClubReport();

  await submitReport('Something else', '   ');

  expect(await screen.findByText('This can’t be empty.')).toBeOnTheScreen();
});

test('a reason is required', async () => {
  await openClubReport();

  await pressControl('Send report');

  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('a refusal shows its message and keeps the details', async () => {
  const { services } = await openClubReport();
  jest
    .spyOn(services.api.reports, 'createReport')
    .mockRejectedValue(new ApiError('conflict', 'You’ve already reported this.'));

  await submitReport('Wrong details', 'It opens at 22:00.');

  expect(await screen.findByText('You’ve already reported this.')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Tell us more/)).toHaveDisplayValue('It opens at 22:00.');
});

test('closing with typed details asks first', async () => {
  const { services } = await openClubReport();
  await fillField(/^Tell us more/, 'It opens at 22:00.');

  await pressControl('Close');

  await waitFor(() =>
    expect(services.dialogs.confirm).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'Discard your changes?' }),
    ),
  );
});
