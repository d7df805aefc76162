import { Gesture } from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampZoom, fitSize, zoomAtPoint, type Size, type Zoom } from '@/lib/photos/geometry';

/** A drag pages or dismisses, depending on the axis on which it first covers this distance. */
export const DRAG_THRESHOLDS: [number, number] = [-14, 14];

const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };
const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 5;
const MAX_TAP_MOVEMENT = 24;
const DISMISS_DISTANCE = 110;
const DISMISS_VELOCITY = 800;

export interface PhotoGestureOptions {
  pageSize: Size;
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  onDismiss: () => void;
}

/** Pinch and double tap zoom. A drag moves a zoomed photo; a vertical drag dismisses any other. */
export function usePhotoGestures(
  photoSize: Size,
  { pageSize, isZoomed, onZoomChange, onDismiss }: PhotoGestureOptions,
) {
  const imageSize = fitSize(photoSize, pageSize);
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);
  const transformStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: x.get() }, { translateY: y.get() }, { scale: scale.get() }],
  }));

  function getZoom(): Zoom {
    'worklet';
    return { scale: scale.get(), x: x.get(), y: y.get() };
  }

  function setZoom(zoom: Zoom) {
    'worklet';
    const target = clampZoom(zoom, imageSize, pageSize);
    scale.set(target.scale);
    x.set(target.x);
    y.set(target.y);
  }

  function animateZoom(zoom: Zoom) {
    'worklet';
    const target = clampZoom(zoom, imageSize, pageSize);
    scale.set(withTiming(target.scale));
    x.set(withTiming(target.x));
    y.set(withTiming(target.y));
  }

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const newScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
      setZoom(zoomAtPoint(getZoom(), newScale, { x: focalX, y: focalY }, pageSize));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_MOVEMENT)
    .onStart((point) => {
      animateZoom(isZoomed ? NO_ZOOM : zoomAtPoint(NO_ZOOM, DOUBLE_TAP_SCALE, point, pageSize));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const move = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      setZoom({ scale: scale.get(), x: x.get() + changeX, y: y.get() + changeY });
    });

  const dismiss = Gesture.Pan()
    .enabled(!isZoomed)
    .maxPointers(1)
    .activeOffsetY(DRAG_THRESHOLDS)
    .failOffsetX(DRAG_THRESHOLDS)
    .onUpdate(({ translationY }) => y.set(translationY))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const isThrown =
        Math.abs(translationY) > DISMISS_DISTANCE || Math.abs(velocityY) > DISMISS_VELOCITY;
      if (isCompleted && isThrown) {
        y.set(withTiming(Math.sign(translationY) * pageSize.height));
        scheduleOnRN(onDismiss);
      } else {
        animateZoom(NO_ZOOM);
      }
    });

  return { gesture: Gesture.Simultaneous(pinch, doubleTap, move, dismiss), transformStyle };
}
