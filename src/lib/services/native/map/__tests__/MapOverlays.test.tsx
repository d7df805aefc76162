import { act, fireEvent, render, screen } from '@testing-library/react-native';

import type { MapMarkerProps } from '../../../mapTypes';
import { Circle, Marker } from '../MapOverlays';

jest.mock('react-native-maps/src/specs/NativeAirMapsModule', () => ({}));

function renderMarker(props: Partial<MapMarkerProps> = {}) {
  render(
    <Marker
      lat={52.51}
      lng={13.42}
      width={44}
      height={40}
      anchor="bottom"
      accessibilityLabel="Tresor"
      {...props}
    >
      {null}
    </Marker>,
  );
}

test("puts a marker's bottom edge on its coordinates for both map providers", () => {
  renderMarker();

  expect(screen.root).toHaveProp('anchor', { x: 0.5, y: 1 });
  expect(screen.root).toHaveProp('centerOffset', { x: 0, y: -20 });
});

test("stops tracking a marker's view only after its layout", () => {
  renderMarker();
  act(() => jest.runAllTimers());
  expect(screen.root).toHaveProp('tracksViewChanges', true);

  fireEvent(screen.getByLabelText('Tresor'), 'layout');
  act(() => jest.runAllTimers());
  expect(screen.root).toHaveProp('tracksViewChanges', false);
});

test('reports a press on a marker', () => {
  const onPress = jest.fn();
  renderMarker({ onPress });

  fireEvent.press(screen.getByRole('button', { name: 'Tresor' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

test("converts a circle's radius to metres", () => {
  render(<Circle lat={52.51} lng={13.42} radiusKm={5} strokeColor="lime" fillColor="black" />);

  expect(screen.root).toHaveProp('radius', 5000);
});
