import type { ImageSize } from '@/types/photo.types';

export type CanvasContext = OffscreenCanvasRenderingContext2D;

export function createCanvasContext({ widthPx, heightPx }: ImageSize): CanvasContext {
  // willReadFrequently selects CPU rendering, which avoids a slow GPU readback before each encode.
  const context = new OffscreenCanvas(widthPx, heightPx).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a 2D canvas context of ${widthPx} x ${heightPx} px`);
  return context;
}

/** `quality` is from 0 to 1. The JPEG has no EXIF segment. */
export function encodeJpeg(context: CanvasContext, quality: number): Promise<Blob> {
  return context.canvas.convertToBlob({ type: 'image/jpeg', quality });
}
