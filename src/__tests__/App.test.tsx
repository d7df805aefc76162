import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { App } from '@/App';
import { showToast } from '@/lib/utils/toast';
import { createTestApp, pressControl } from '@dev/testing/testApp';

test('the app opens on the Map tab', async () => {
  await createTestApp().launch();

  expect(screen.getByRole('tab', { name: 'Map' })).toBeSelected();
});

test('pressing a tab selects it', async () => {
  await createTestApp().launch();

  await pressControl('Search', 'tab');

  expect(await screen.findByRole('tab', { name: 'Search', selected: true })).toBeOnTheScreen();
});

test('a cold-start link selects its tab', async () => {
  await createTestApp().launch('feed');

  expect(screen.getByRole('tab', { name: 'Feed' })).toBeSelected();
});

test('a cold-start link that the system delivers late is still opened', async () => {
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockReturnValue(new Promise((resolve) => setTimeout(() => resolve('nightpin://feed'), 2000)));

  render(<App services={createTestApp().services} />);

  expect(await screen.findByRole('tab', { name: 'Feed' })).toBeSelected();
});

test.each(['press', 'touchEnd'])('a toast is dismissed by the event %s', async (eventName) => {
  await createTestApp().launch();
  await act(async () => showToast('success', 'Saved'));

  await act(async () => fireEvent(screen.getByRole('alert'), eventName));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a crash while rendering shows the error screen and is reported', async () => {
  const { services } = createTestApp();
  const error = new Error('The map crashed');
  services.map.MapView = () => {
    throw error;
  };
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});

  render(<App services={services} />);

  await screen.findByText('The music stopped');
  expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
});
