import { act, screen } from '@testing-library/react-native';

import type { StoredClub } from '@dev/fake-api/database';
import { createManagerApp, openManagedClub } from '@dev/testing/catalogue';
import { fillField, pressControl } from '@dev/testing/testApp';

const VALUES_FROM_MEMBERS: Partial<StoredClub> = {
  genres: ['techno', 'house'],
  areGenresFromMembers: true,
  dressCode: 'casual',
  isDressCodeFromMembers: true,
};

async function openForm(clubFields: Partial<StoredClub> = {}) {
  const { app, club } = createManagerApp(clubFields);
  await openManagedClub(app);
  await pressControl('Edit details');
  return club;
}

async function saveChanges() {
  await pressControl('Save changes');
  await screen.findByText('Changes saved');
}

test('an edit leaves the other details unchanged', async () => {
  const details: Partial<StoredClub> = {
    genres: ['techno'],
    dressCode: 'none',
    priceLevel: 2,
    hours: [
      { weekday: 0, open: '00:00', close: '00:00' },
      { weekday: 5, open: '23:00', close: null },
    ],
  };
  const club = await openForm(details);

  await fillField('Website', 'tresor.example');
  await saveChanges();

  expect(club).toMatchObject({ ...details, website: 'tresor.example' });
});

test('values according to members are not saved as stated', async () => {
  const club = await openForm(VALUES_FROM_MEMBERS);

  await saveChanges();

  expect(club).toMatchObject({ genres: [], dressCode: null });
});

test('picking a genre that members reported states it', async () => {
  const club = await openForm(VALUES_FROM_MEMBERS);

  await pressControl('Techno', 'checkbox');
  await saveChanges();

  expect(club.genres).toEqual(['techno']);
});

test('a renamed club is not its own duplicate', async () => {
  const club = await openForm();

  await fillField('Club name', 'TRESOR');
  await saveChanges();

  expect(club.name).toBe('TRESOR');
});

test('the form starts from the latest details, not from a stale copy', async () => {
  const { app, club } = createManagerApp();
  await openManagedClub(app);
  await screen.findByText('Edit details');
  club.address = 'Neues Ufer 2';
  await act(() => jest.advanceTimersByTimeAsync(6000));

  await pressControl('Edit details');

  expect(await screen.findByLabelText('Address')).toHaveDisplayValue('Neues Ufer 2');
});

describe('an imported hours note', () => {
  const hoursNote = 'May-Oct Fr,Sa 22:00+';

  test('is shown', async () => {
    await openForm({ hoursNote });

    expect(await screen.findByText(hoursNote, { exact: false })).toBeOnTheScreen();
  });

  test('stays when other changes are saved', async () => {
    const club = await openForm({ hoursNote });

    await fillField('Website', 'tresor.example');
    await saveChanges();

    expect(club.hoursNote).toBe(hoursNote);
  });

  test('can be removed', async () => {
    const club = await openForm({ hoursNote });

    await pressControl('Remove');
    await saveChanges();

    expect(club.hoursNote).toBe('');
  });

  test('stays when its removal is undone', async () => {
    const club = await openForm({ hoursNote });

    await pressControl('Remove');
    await pressControl('Undo');
    await saveChanges();

    expect(club.hoursNote).toBe(hoursNote);
  });
});
