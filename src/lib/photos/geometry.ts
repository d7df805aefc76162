export interface Size {
  width: number;
  height: number;
}

/** Scales `size` up or down until it just fits within `bounds`. */
export function fitSize(size: Size, bounds: Size): Size {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

/** `x` and `y` are the offset of the image's centre from the page's. */
export type Zoom = { scale: number; x: number; y: number };

/** Moves the image back until it leaves no gap at an edge of the page that it could cover. */
export function clampZoom({ scale, x, y }: Zoom, imageSize: Size, pageSize: Size): Zoom {
  'worklet';
  const maxX = Math.max(0, (imageSize.width * scale - pageSize.width) / 2);
  const maxY = Math.max(0, (imageSize.height * scale - pageSize.height) / 2);
  return {
    scale,
    x: Math.min(maxX, Math.max(-maxX, x)),
    y: Math.min(maxY, Math.max(-maxY, y)),
  };
}

/** Changes the scale so that the image stays still at `point`, measured from the page's corner. */
export function zoomAtPoint(
  zoom: Zoom,
  scale: number,
  point: { x: number; y: number },
  pageSize: Size,
): Zoom {
  'worklet';
  const focusX = point.x - pageSize.width / 2;
  const focusY = point.y - pageSize.height / 2;
  const factor = scale / zoom.scale;
  return { scale, x: focusX + (zoom.x - focusX) * factor, y: focusY + (zoom.y - focusY) * factor };
}
