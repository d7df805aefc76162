import { screen } from '@testing-library/react-native';

import { getTimestamp, insertEvent } from '@dev/fake-api/factories';
import { createManagerApp, openManagedClub } from '@dev/testing/catalogue';
import { fillField, findButton, pressControl } from '@dev/testing/testApp';

const TOKYO_NIGHT = { startsAt: '2027-01-09T23:00:00+09:00', endsAt: '2027-01-10T05:00:00+09:00' };

async function openNewEvent(buttonName = 'New party') {
  const { app } = createManagerApp();
  await openManagedClub(app);
  await pressControl(buttonName);
  await fillField('Title', ' Klubnacht ');
  return app;
}

async function openExistingEvent() {
  const { app, club } = createManagerApp({ city: 'Tokyo', timeZone: 'Asia/Tokyo' });
  insertEvent(app.database, { clubId: club.id, title: 'Klubnacht', ...TOKYO_NIGHT });
  await openManagedClub(app);
  await pressControl(/^Klubnacht, /);
  return app;
}

test('the console shows the average, favourites and followers', async () => {
  const { app } = createManagerApp({
    averageRating: 4.4,
    ratingCount: 20,
    favCount: 7,
    followerCount: 12,
  });
  await app.launch('profile');

  await pressControl(/^Manager console/);

  expect(await screen.findByLabelText('Rated 4.4, 20 ratings')).toBeOnTheScreen();
  expect(screen.getByLabelText('7 favourites')).toBeOnTheScreen();
  expect(screen.getByLabelText('12 followers')).toBeOnTheScreen();
});

test('an ended event is listed under Past', async () => {
  const { app, club } = createManagerApp();
  insertEvent(app.database, {
    clubId: club.id,
    title: 'Silvester',
    startsAt: getTimestamp(-9),
    endsAt: getTimestamp(-2),
  });
  await openManagedClub(app);
  await screen.findByText('Nothing planned yet');

  await pressControl('Past', 'radio');

  expect(await screen.findByText('Silvester')).toBeOnTheScreen();
});

test('a party is sent in wall-clock times', async () => {
  const app = await openNewEvent();
  const createEvents = jest.spyOn(app.services.api.events, 'createEvents');

  await pressControl('Post party');

  await screen.findByText('Party posted');
  expect(createEvents.mock.lastCall?.[1]).toEqual({
    kind: 'party',
    title: 'Klubnacht',
    description: '',
    startsAt: '2027-01-08T23:00',
    endsAt: '2027-01-09T06:00',
    weekCount: 1,
  });
});

test('a posted promotion appears in the list', async () => {
  await openNewEvent('New promotion');

  await pressControl('Post promotion');

  expect(await findButton(/^Klubnacht, .*Promotion/)).toBeOnTheScreen();
});

test('weekly repetition stops at 26 events', async () => {
  const app = await openNewEvent();

  await pressControl('Repeat weekly', 'switch');
  await pressControl('26 weeks', 'radio');
  await pressControl('More weeks');
  await pressControl('Post 26 parties');

  await screen.findByText('26 parties posted');
  expect(app.database.events).toHaveLength(26);
});

test('moving the start moves the end', async () => {
  await openNewEvent();

  await fillField('Start date', '2027-01-31');

  expect(screen.getByLabelText('End date')).toHaveDisplayValue('2027-02-01');
});

test('an end before the start is not sent', async () => {
  const app = await openNewEvent();
  const createEvents = jest.spyOn(app.services.api.events, 'createEvents');

  await fillField('End date', '2027-01-07');
  await screen.findByText('The end must be after the start.');
  await pressControl('Post party');

  expect(createEvents).not.toHaveBeenCalled();
});

test('an event opens in the time of its club', async () => {
  await openExistingEvent();

  expect(await screen.findByText(/Tokyo time/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Start time')).toHaveDisplayValue('23:00');
});

test('an edited event changes in the list', async () => {
  await openExistingEvent();

  await fillField('Title', 'Finale');
  await pressControl('Save changes');

  expect(await findButton(/^Finale, /)).toBeOnTheScreen();
});

test('a deleted event leaves the list', async () => {
  await openExistingEvent();

  await pressControl('Delete party');

  expect(await screen.findByText('Nothing planned yet')).toBeOnTheScreen();
});

test('declining the confirmation keeps the event', async () => {
  const app = await openExistingEvent();
  jest.spyOn(app.services.dialogs, 'confirm').mockResolvedValue(false);

  await pressControl('Delete party');

  expect(app.services.dialogs.confirm).toHaveBeenCalled();
  expect(app.database.events).toHaveLength(1);
});

test('deleting offline shows the toast without asking', async () => {
  const { services, setConnected } = await openExistingEvent();
  await setConnected(false);

  await pressControl('Delete party');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(services.dialogs.confirm).not.toHaveBeenCalled();
});

describe('the second of three weekly parties', () => {
  async function openSecondWeek() {
    const { app, club } = createManagerApp();
    for (const week of [1, 2, 3]) {
      insertEvent(app.database, { clubId: club.id, title: `Week ${week}`, seriesId: 'series' });
    }
    await openManagedClub(app);
    await pressControl(/^Week 2, /);
    return app.database;
  }

  test.each([
    ['Only this date', ['Week 1', 'Finale', 'Week 3']],
    ['This and later weeks', ['Week 1', 'Finale', 'Finale']],
  ])('is renamed for "%s"', async (choice, expected) => {
    const database = await openSecondWeek();
    await fillField('Title', 'Finale');

    await pressControl('Save changes');
    await pressControl(new RegExp(choice));

    await screen.findByText('Changes saved');
    expect(database.events.map((event) => event.title)).toEqual(expected);
  });

  test.each([
    ['Only this date', ['Week 1', 'Week 3']],
    ['This and later weeks', ['Week 1']],
  ])('is deleted for "%s"', async (choice, expected) => {
    const database = await openSecondWeek();

    await pressControl('Delete party');
    await pressControl(new RegExp(choice));

    await screen.findByText('Party deleted');
    expect(database.events.map((event) => event.title)).toEqual(expected);
  });
});

test('a closed club offers no new events', async () => {
  await openManagedClub(createManagerApp({ status: 'closed' }).app);

  expect(await screen.findByText(/takes no new events/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'New party' })).toBeNull();
});

test('a removed manager is offered a claim', async () => {
  const { app, user } = createManagerApp();
  await openManagedClub(app);
  await pressControl('Back');
  user.managedClubIds = [];

  await pressControl('Manage Tresor');
  await pressControl('Claim this club');

  expect(await findButton('Send claim')).toBeOnTheScreen();
});

test('a refused write reveals that the manager was removed', async () => {
  const { app, user } = createManagerApp();
  await openManagedClub(app);
  await pressControl('New party');
  await fillField('Title', 'Klubnacht');
  user.managedClubIds = [];

  await pressControl('Post party');
  await pressControl('Close');

  expect(await screen.findByText('You don’t manage this club')).toBeOnTheScreen();
});
