import type { ComponentType, ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import type { ColorScheme } from '@/constants/theme';
import type { Coordinates } from '@/lib/api/schema';

/** A centre and the visible span in degrees. */
export interface MapRegion extends Coordinates {
  latDelta: number;
  lngDelta: number;
}

export interface MapViewHandle {
  /** Fits `region` into the view. A call before the map is ready applies once it is. */
  moveToRegion(region: MapRegion, durationMs: number): void;
}

export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  initialRegion: MapRegion;
  colorScheme: ColorScheme;
  accessibilityLabel: string;
  /** Shows the device's position dot when set. */
  devicePosition?: Coordinates | null;
  /** False draws a static map that lets touches through. Defaults to true. */
  isInteractive?: boolean;
  /** How much of the bottom edge is covered. The provider's logo and legal link stay above it. */
  attributionInset?: number;
  style?: StyleProp<ViewStyle>;
  /** Called with the region of the whole view after a gesture or `moveToRegion`. */
  onRegionSettle?: (region: MapRegion) => void;
  /** `Marker` and `Circle` elements. */
  children?: ReactNode;
}

export interface MapMarkerProps extends Coordinates {
  width: number;
  height: number;
  /** The point of the view that lies on the coordinates. */
  anchor: 'center' | 'bottom';
  accessibilityLabel: string;
  zIndex?: number;
  onPress?: () => void;
  /** Android draws it once: change the marker's `key` when the content changes. */
  children: ReactNode;
}

export interface MapCircleProps extends Coordinates {
  radiusKm: number;
  strokeColor: string;
  fillColor: string;
}

export interface MapService {
  /** False in an Android build without a Google Maps key, where mounting `MapView` crashes. */
  isAvailable: boolean;
  MapView: ComponentType<MapViewProps>;
  Marker: ComponentType<MapMarkerProps>;
  Circle: ComponentType<MapCircleProps>;
}
