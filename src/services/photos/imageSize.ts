import type { ImageSize } from '@/types/photo.types';

/** Scales `size` so that its longest edge is at most `maxEdgePx`. Never enlarges. */
export function fitImageSize(size: ImageSize, maxEdgePx: number | null): ImageSize {
  const longestEdgePx = Math.max(size.widthPx, size.heightPx);
  if (maxEdgePx === null || longestEdgePx <= maxEdgePx) return size;
  const scale = maxEdgePx / longestEdgePx;
  return {
    widthPx: Math.max(1, Math.round(size.widthPx * scale)),
    heightPx: Math.max(1, Math.round(size.heightPx * scale)),
  };
}
