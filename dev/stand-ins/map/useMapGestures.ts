import { useRef, useState, type MouseEvent, type PointerEvent, type WheelEvent } from 'react';

import { panViewport, zoomViewport, type Point, type Viewport } from './mercator';

const DRAG_THRESHOLD_PX = 4;
const WHEEL_PX_PER_ZOOM_LEVEL = 250;

/** Returns the event's position relative to the element that handles it. */
export function getEventPoint(event: MouseEvent): Point {
  const bounds = event.currentTarget.getBoundingClientRect();
  return { x: event.clientX - bounds.left, y: event.clientY - bounds.top };
}

function measureDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** Translates drags, pinches and wheel turns into viewport updates. */
export function useMapGestures(updateViewport: (update: (current: Viewport) => Viewport) => void) {
  const pointsByPointerId = useRef(new Map<number, Point>());
  const [isDragging, setIsDragging] = useState(false);

  function handlePointerDown(event: PointerEvent) {
    if (event.button === 0) {
      pointsByPointerId.current.set(event.pointerId, getEventPoint(event));
    }
  }

  function handlePointerMove(event: PointerEvent) {
    const points = pointsByPointerId.current;
    const previousPoint = points.get(event.pointerId);
    const point = getEventPoint(event);
    if (
      !previousPoint ||
      (!isDragging && measureDistance(previousPoint, point) < DRAG_THRESHOLD_PX)
    ) {
      return;
    }
    // Capturing only after the threshold lets a click reach the marker under the pointer.
    event.currentTarget.setPointerCapture(event.pointerId);
    setIsDragging(true);

    const otherPoint = [...points.values()].find((candidate) => candidate !== previousPoint);
    points.set(event.pointerId, point);
    if (otherPoint) {
      const span = Math.max(measureDistance(point, otherPoint), 1);
      const previousSpan = Math.max(measureDistance(previousPoint, otherPoint), 1);
      updateViewport((current) =>
        zoomViewport(current, Math.log2(span / previousSpan), otherPoint),
      );
    } else {
      const offset = { x: point.x - previousPoint.x, y: point.y - previousPoint.y };
      updateViewport((current) => panViewport(current, offset));
    }
  }

  function handlePointerEnd(event: PointerEvent) {
    pointsByPointerId.current.delete(event.pointerId);
    if (pointsByPointerId.current.size === 0) {
      setIsDragging(false);
    }
  }

  function handleWheel(event: WheelEvent) {
    const focus = getEventPoint(event);
    const zoomDelta = -event.deltaY / WHEEL_PX_PER_ZOOM_LEVEL;
    updateViewport((current) => zoomViewport(current, zoomDelta, focus));
  }

  return {
    isDragging,
    gestureHandlers: {
      onPointerDown: handlePointerDown,
      onPointerMove: handlePointerMove,
      onPointerUp: handlePointerEnd,
      onPointerLeave: handlePointerEnd,
      onWheel: handleWheel,
    },
  };
}
