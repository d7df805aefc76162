import { formatPriceLevel, formatWebsite } from '../clubFacts';

test('the price level repeats the currency symbol', () => {
  expect(formatPriceLevel({ priceLevel: 3, currencySymbol: '£' })).toBe('£££');
});

test('a currency symbol of several letters is not repeated', () => {
  expect(formatPriceLevel({ priceLevel: 2, currencySymbol: 'CHF' })).toBe('CHF ••');
});

test('an unknown price level is omitted', () => {
  expect(formatPriceLevel({ priceLevel: null, currencySymbol: '€' })).toBeUndefined();
});

test.each([
  ['https://www.example.com/', 'example.com'],
  ['http://example.com/club', 'example.com/club'],
])('the website %s is shown as %s', (url, expected) => {
  expect(formatWebsite(url)).toBe(expected);
});
