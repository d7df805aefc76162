import { useEffect, useRef, useState } from 'react';
import { Easing } from 'react-native';

import type { MapRegion } from '@/lib/services/mapTypes';

import { fitRegion, interpolateCamera, type Camera, type Size, type Viewport } from './mercator';

const easeProgress = Easing.inOut(Easing.cubic);

/** Holds the map's camera and size. `viewport` is null until `setSize` reports the first layout. */
export function useViewport(initialRegion: MapRegion) {
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isAnimating, setIsAnimating] = useState(false);
  const firstRegion = useRef(initialRegion);
  const frameId = useRef(0);

  useEffect(() => () => cancelAnimationFrame(frameId.current), []);

  function setSize({ width, height }: Size) {
    // A hidden screen reports an empty layout.
    if (width > 0 && height > 0) {
      const firstCamera = fitRegion(firstRegion.current, { width, height });
      setViewport((current) => ({ ...(current ?? firstCamera), width, height }));
    }
  }

  /** Applies a gesture, which interrupts any animation. */
  function updateViewport(update: (current: Viewport) => Viewport) {
    cancelAnimationFrame(frameId.current);
    setIsAnimating(false);
    setViewport((current) => current && update(current));
  }

  function animateCamera(start: Camera, end: Camera, durationMs: number) {
    const startTime = performance.now();

    function drawFrame() {
      const elapsedMs = performance.now() - startTime;
      const isFinished = elapsedMs >= durationMs;
      const progress = isFinished ? 1 : easeProgress(elapsedMs / durationMs);
      setViewport(
        (current) => current && { ...current, ...interpolateCamera(start, end, progress) },
      );
      setIsAnimating(!isFinished);
      if (!isFinished) {
        frameId.current = requestAnimationFrame(drawFrame);
      }
    }

    cancelAnimationFrame(frameId.current);
    drawFrame();
  }

  function moveToRegion(region: MapRegion, durationMs: number) {
    firstRegion.current = region;
    if (viewport) {
      animateCamera(viewport, fitRegion(region, viewport), durationMs);
    } else {
      // The first layout can be queued but not rendered yet.
      updateViewport((current) => ({ ...current, ...fitRegion(region, current) }));
    }
  }

  return { viewport, isAnimating, setSize, updateViewport, animateCamera, moveToRegion };
}
