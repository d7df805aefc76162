import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import PlatformMapView from 'react-native-maps';

import type { MapViewHandle, MapViewProps } from '../../../mapTypes';
import { MapView } from '../MapView';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

const animateToRegion = jest
  .spyOn(PlatformMapView.prototype, 'animateToRegion')
  .mockImplementation();
const mapRef = createRef<MapViewHandle>();
const berlin = { lat: 52.52, lng: 13.4, latDelta: 0.1, lngDelta: 0.2 };
const platformBerlin = {
  latitude: 52.52,
  longitude: 13.4,
  latitudeDelta: 0.1,
  longitudeDelta: 0.2,
};
const defaultProps: MapViewProps = {
  ref: mapRef,
  initialRegion: berlin,
  colorScheme: 'dark',
  accessibilityLabel: 'Map',
};

function getMap() {
  return screen.getByLabelText('Map');
}

function emitMapReady() {
  fireEvent(getMap(), 'mapReady');
}

function emitLayout() {
  fireEvent(getMap(), 'layout');
}

function emitRegion(region: typeof platformBerlin) {
  fireEvent(getMap(), 'regionChangeComplete', { nativeEvent: { region } });
}

function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(<MapView {...defaultProps} {...props} />);
  emitLayout();
  emitMapReady();
}

beforeEach(() => animateToRegion.mockClear());

test('animates to a nearby region', () => {
  renderReadyMap();

  mapRef.current?.moveToRegion({ ...berlin, lat: 52.55 }, 800);

  expect(animateToRegion).toHaveBeenCalledWith({ ...platformBerlin, latitude: 52.55 }, 800);
});

test('repeats the last move when Android recreates the map', () => {
  renderReadyMap();
  mapRef.current?.moveToRegion({ ...berlin, lat: 52.55 }, 800);

  emitMapReady();

  expect(animateToRegion).toHaveBeenLastCalledWith({ ...platformBerlin, latitude: 52.55 }, 0);
});

test('moves to a distant region without animation', () => {
  renderReadyMap();

  mapRef.current?.moveToRegion({ ...berlin, lat: 38.9 }, 800);

  expect(animateToRegion).toHaveBeenCalledWith({ ...platformBerlin, latitude: 38.9 }, 0);
});

test.each([
  { state: 'ready', emitFirstEvent: emitLayout, emitLastEvent: emitMapReady },
  { state: 'laid out', emitFirstEvent: emitMapReady, emitLastEvent: emitLayout },
])('defers a move until the map is $state', ({ emitFirstEvent, emitLastEvent }) => {
  render(<MapView {...defaultProps} />);

  mapRef.current?.moveToRegion(berlin, 800);
  emitFirstEvent();
  expect(animateToRegion).not.toHaveBeenCalled();

  emitLastEvent();
  expect(animateToRegion).toHaveBeenCalledTimes(1);
});

test('reports the settled region', () => {
  const onRegionSettle = jest.fn();
  renderReadyMap({ onRegionSettle });

  emitRegion(platformBerlin);

  expect(onRegionSettle).toHaveBeenCalledWith(berlin);
});

test('reports a positive span across the antimeridian', () => {
  const onRegionSettle = jest.fn();
  renderReadyMap({ onRegionSettle });

  emitRegion({ latitude: -16.8, longitude: 180, latitudeDelta: 2, longitudeDelta: -359 });

  expect(onRegionSettle).toHaveBeenCalledWith(expect.objectContaining({ lngDelta: 1 }));
});

test('recreates the map at its settled region when the theme changes', () => {
  const settledRegion = { ...platformBerlin, latitude: 48.1 };
  renderReadyMap();
  emitRegion(settledRegion);

  screen.rerender(<MapView {...defaultProps} colorScheme="light" />);

  expect(getMap()).toHaveProp('userInterfaceStyle', 'light');
  expect(getMap()).toHaveProp('initialRegion', settledRegion);
});

test.each([
  { devicePosition: null, expected: false },
  { devicePosition: { lat: 52.5, lng: 13.4 }, expected: true },
])(
  'sets showsUserLocation to $expected for position $devicePosition',
  ({ devicePosition, expected }) => {
    renderReadyMap({ devicePosition });

    expect(getMap()).toHaveProp('showsUserLocation', expected);
  },
);
