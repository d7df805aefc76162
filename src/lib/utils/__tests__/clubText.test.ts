import { formatAddress } from '../clubText';

test.each([
  ['', 'Bangkok'],
  ['Silom Road 4', 'Silom Road 4, Bangkok'],
  ['Silom Road 4, 10500 Bangkok', 'Silom Road 4, 10500 Bangkok'],
  ['Silom Road 4, Bangkok, 10500', 'Silom Road 4, Bangkok, 10500'],
])('the address "%s" names its city once', (address, expected) => {
  expect(formatAddress({ address, city: 'Bangkok' })).toBe(expected);
});
