import { getWidthKm } from '../geometry';
import { frameArea } from '../searchArea';

const frame = { width: 390, height: 700, coveredTop: 400, coveredBottom: 30 };
const amsterdam = { lat: 52.37, lng: 4.89 };
const utrecht = { lat: 52.09, lng: 5.12 };

test('a city’s frame leaves out the clubs of a neighbouring city', () => {
  const clubs = [amsterdam, utrecht].flatMap(({ lat, lng }) =>
    Array.from({ length: 25 }, (_, index) => ({ lat, lng: lng + index * 0.001 })),
  );

  const region = frameArea({ source: 'city', centre: amsterdam }, clubs, frame);

  expect(getWidthKm(region)).toBeLessThan(5);
});
