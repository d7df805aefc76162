import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ApiError } from '@/lib/api/errors';
import { IBIZA } from '@dev/fake-api/database';
import { insertClub } from '@dev/fake-api/factories';
import { createTestApp, pressControl } from '@dev/testing/testApp';

function typeSearch(text: string) {
  fireEvent.changeText(screen.getByLabelText('Club or city'), text);
}

test('the hotspots show before typing', async () => {
  await createTestApp().launch('search');

  expect(await screen.findByRole('button', { name: 'Ibiza, Spain' })).toBeOnTheScreen();
});

test('typing finds clubs and cities', async () => {
  const app = createTestApp();
  insertClub(app.database, { name: 'Bernstein' });
  await app.launch('search');

  typeSearch(' ber ');

  expect(await screen.findByText('Bernstein')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Berlin, Germany' })).toBeOnTheScreen();
});

test('picking a city shows its clubs on the map', async () => {
  const app = createTestApp();
  insertClub(app.database, { name: 'Sol Negro', ...IBIZA });
  await app.launch('search');
  typeSearch('Ibi');

  await pressControl('Ibiza, Spain');

  expect(await screen.findByRole('button', { name: /^Pin: Sol Negro/ })).toBeOnTheScreen();
});

test('a picked result becomes a recent search', async () => {
  await createTestApp().launch('search');
  await pressControl('Ibiza, Spain');

  await pressControl('Search', 'tab');

  expect(await screen.findByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
});

test('a late response does not replace a newer one', async () => {
  const app = createTestApp();
  const earlierClub = insertClub(app.database, { name: 'Prisma' });
  insertClub(app.database, { name: 'Goldfisch' });
  let answerEarlierSearch = () => {};
  const searchClubs = jest
    .spyOn(app.services.api.clubs, 'searchClubs')
    .mockReturnValueOnce(
      new Promise((resolve) => (answerEarlierSearch = () => resolve({ items: [earlierClub] }))),
    );
  await app.launch('search');
  typeSearch('Pri');
  await waitFor(() => expect(searchClubs).toHaveBeenCalled());
  typeSearch('Gold');
  await screen.findByText('Goldfisch');

  await act(async () => answerEarlierSearch());

  expect(screen.queryByText('Prisma')).toBeNull();
});

test('a search without results says so', async () => {
  await createTestApp().launch('search');

  typeSearch('Qwxz');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

test('a failed city search is replaced by a note', async () => {
  const app = createTestApp();
  jest
    .spyOn(app.services.api.geo, 'searchCities')
    .mockRejectedValue(new ApiError('internal', 'Broken.'));
  await app.launch('search');

  typeSearch('Ber');

  expect(await screen.findByText('City search needs a connection.')).toBeOnTheScreen();
});
