import type { ImageSize } from '@/src/shared/services/photoServices';

const MAX_SCALE = 5;

/** A scale about the viewport's center, followed by a translation in points. */
type Zoom = { scale: number; x: number; y: number };

export const NO_ZOOM: Zoom = { scale: 1, x: 0, y: 0 };

/** Limits the translation, so that an edge of the photo never moves inside the viewport's edge. */
export function clampZoom({ scale, x, y }: Zoom, photo: ImageSize, viewport: ImageSize): Zoom {
  'worklet';
  const pointsPerPixel = scale * Math.min(viewport.width / photo.width, viewport.height / photo.height);
  const maxX = Math.max((photo.width * pointsPerPixel - viewport.width) / 2, 0);
  const maxY = Math.max((photo.height * pointsPerPixel - viewport.height) / 2, 0);
  return { scale, x: Math.min(Math.max(x, -maxX), maxX), y: Math.min(Math.max(y, -maxY), maxY) };
}

/** Multiplies the scale by `factor`, and keeps the detail under the viewport position `focus` in place. */
export function scaleZoom(
  zoom: Zoom,
  factor: number,
  focus: { x: number; y: number },
  viewport: ImageSize,
): Zoom {
  'worklet';
  const scale = Math.min(Math.max(zoom.scale * factor, 1), MAX_SCALE);
  const ratio = scale / zoom.scale;
  const focusX = focus.x - viewport.width / 2;
  const focusY = focus.y - viewport.height / 2;
  return { scale, x: focusX - (focusX - zoom.x) * ratio, y: focusY - (focusY - zoom.y) * ratio };
}
