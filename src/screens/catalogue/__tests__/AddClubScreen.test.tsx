import { act, fireEvent, screen } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { BERLIN } from '@dev/fake-api/database';
import { insertClub } from '@dev/fake-api/factories';
import {
  createTestApp,
  fillField,
  findButton,
  pressControl,
  type TestApp,
} from '@dev/testing/testApp';

const DOOR = { lat: 52.511, lng: 13.42 };

async function openForm(app: TestApp) {
  app.signInAsMember();
  await app.launch('search');
  await fillField('Club or city', ' TRESOR ');
  await pressControl('Can’t find your club?');
}

async function pickAddress() {
  await fillField('Address', 'Ufer 1, Berlin');
  await pressControl('Ufer 1, Berlin, Germany');
}

/** Leaves the form valid, with an exact suggestion at `DOOR`. */
async function openFilledForm(app = createTestApp()) {
  jest.spyOn(app.services.api.geo, 'searchAddresses').mockResolvedValue({
    items: [
      {
        address: 'Ufer 1',
        city: 'Berlin',
        country: 'DE',
        countryName: 'Germany',
        ...DOOR,
        isApproximate: false,
      },
    ],
  });
  await openForm(app);
  await pickAddress();
  return app;
}

async function openPinStep(app = createTestApp()) {
  await openForm(app);
  await pickAddress();
  await pressControl('Move the pin to the door');
  return app;
}

async function submitClub(app: TestApp) {
  await pressControl('Send for review');
  await screen.findByText('Awaiting review');
  return app.database.clubs.at(-1);
}

test('the searched name and an exact address are enough for a pending club', async () => {
  const app = await openFilledForm();

  expect(await submitClub(app)).toMatchObject({
    name: 'TRESOR',
    address: 'Ufer 1',
    ...DOOR,
    status: 'pending',
    hours: [],
    dressCode: null,
  });
});

test('the position card names the city of the picked suggestion', async () => {
  await openForm(createTestApp());

  await pickAddress();

  expect(screen.getByText('In Berlin, Germany')).toBeOnTheScreen();
});

test('two taps give Friday and Saturday from 23:00 to 06:00', async () => {
  const app = await openFilledForm();

  await pressControl('Friday', 'checkbox');
  await pressControl('Saturday', 'checkbox');

  expect((await submitClub(app))?.hours).toEqual([
    { weekday: 5, open: '23:00', close: '06:00' },
    { weekday: 6, open: '23:00', close: '06:00' },
  ]);
});

test('a further range can replace the first', async () => {
  const app = await openFilledForm();
  await pressControl('Friday', 'checkbox');
  const removeFirstRange = screen.getByRole('button', { name: 'Remove these hours' });

  await pressControl('Add different hours');
  await act(async () => fireEvent.press(removeFirstRange));
  await pressControl('Sunday', 'checkbox');
  await fillField('Opens', '14:00');
  await pressControl('Until late', 'checkbox');

  expect((await submitClub(app))?.hours).toEqual([{ weekday: 0, open: '14:00', close: null }]);
});

test('the optional details are saved', async () => {
  const app = await openFilledForm();

  await pressControl('Techno', 'checkbox');
  await pressControl('Casual', 'radio');
  await pressControl('Pricey', 'radio');
  await fillField('Website', ' tresor.example ');

  expect(await submitClub(app)).toMatchObject({
    genres: ['techno'],
    dressCode: 'casual',
    priceLevel: 3,
    website: 'tresor.example',
  });
});

test('an approximate address is refused until the pin is placed', async () => {
  await openForm(createTestApp());
  await pickAddress();

  await pressControl('Send for review');

  expect(await screen.findByText(/Put the pin on the door/)).toBeOnTheScreen();
});

test('an approximate pin cannot be confirmed without moving it', async () => {
  await openPinStep();

  await pressControl('Confirm pin');

  expect(await screen.findByText(/Move the map to the entrance first/)).toBeOnTheScreen();
});

test('the centre of the moved map becomes the position', async () => {
  const app = await openPinStep();

  fireEvent(screen.getByLabelText('Map for placing the pin'), 'regionSettle', {
    ...DOOR,
    latDelta: 0.002,
    lngDelta: 0.002,
  });
  await pressControl('Confirm pin');

  expect(await submitClub(app)).toMatchObject(DOOR);
});

test('a coarse device position is not taken for the door', async () => {
  const app = await openPinStep();
  app.device.position = { ...BERLIN, isApproximate: true };

  await pressControl('I’m at the door');

  expect(await screen.findByText(/Your position is too rough/)).toBeOnTheScreen();
});

test('without a map, the device position sets the door', async () => {
  const app = createTestApp();
  app.services.map.isAvailable = false;
  await openForm(app);
  await pickAddress();
  app.device.position = { ...DOOR, isApproximate: false };

  await pressControl('I’m at the door');

  expect(await submitClub(app)).toMatchObject(DOOR);
});

test('a likely duplicate is shown instead of saving', async () => {
  const app = await openFilledForm();
  insertClub(app.database, { name: 'Tresor', ...DOOR, lat: DOOR.lat + 0.00027 });

  await pressControl('Send for review');

  expect(await findButton(/^Tresor, .* away/)).toBeOnTheScreen();
  expect(app.database.clubs).toHaveLength(1);
});

test('"Add anyway" saves a likely duplicate', async () => {
  const app = await openFilledForm();
  insertClub(app.database, { name: 'Tresor', ...DOOR });
  await pressControl('Send for review');

  await pressControl('Add anyway');

  expect(await screen.findByText('Awaiting review')).toBeOnTheScreen();
});

test('a refused website shows its message beside the field', async () => {
  const app = await openFilledForm();
  jest
    .spyOn(app.services.api.clubs, 'createClub')
    .mockRejectedValue(
      new ApiError('invalid', 'Check your input.', { website: 'Enter a web address.' }),
    );

  await pressControl('Send for review');

  expect(await screen.findByText('Enter a web address.')).toBeOnTheScreen();
});

test('saving offline keeps the input', async () => {
  const app = await openFilledForm();
  await app.setConnected(false);

  await pressControl('Send for review');

  expect(await screen.findByText('You are offline')).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Ufer 1');
});

test('declining to discard keeps a filled form open', async () => {
  const app = await openFilledForm();
  jest.spyOn(app.services.dialogs, 'confirm').mockResolvedValue(false);

  await pressControl('Close');

  expect(screen.getByLabelText('Address')).toHaveDisplayValue('Ufer 1');
});

test('an untouched form closes without a question', async () => {
  const app = createTestApp();
  await openForm(app);

  await pressControl('Close');

  expect(screen.queryByLabelText('Address')).toBeNull();
  expect(app.services.dialogs.confirm).not.toHaveBeenCalled();
});
