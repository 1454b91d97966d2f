import type { ImageSize } from '@/types/photo.types';

import { type CanvasContext, createCanvasContext, encodeJpeg } from '../canvas';
import { createRandomGenerator, getCyclicItem, type RandomGenerator } from './random';

// Drawn at this size and then scaled, which keeps a 12-megapixel image quick to make.
const DRAWING_SIZE: ImageSize = { widthPx: 960, heightPx: 720 };
const JPEG_QUALITY = 0.85;

/** `elongation` stretches the relief horizontally, into bedding or foliation. */
const MATERIALS = [
  { name: 'loam', rgb: [172, 112, 70], elongation: 1, clastCount: 260 },
  { name: 'sand', rgb: [196, 160, 106], elongation: 1.6, clastCount: 90 },
  { name: 'gravel', rgb: [150, 90, 62], elongation: 1, clastCount: 1100 },
  { name: 'basalt', rgb: [132, 128, 120], elongation: 3.5, clastCount: 0 },
  { name: 'silt', rgb: [166, 158, 142], elongation: 2, clastCount: 50 },
  { name: 'clay', rgb: [142, 118, 88], elongation: 2.5, clastCount: 20 },
] as const;

type Material = (typeof MATERIALS)[number];
export type MaterialName = Material['name'];

/** Fractal noise in the red channel: random grids of halving cell size, blended with smooth scaling. */
function createHeightMap(material: Material, random: RandomGenerator): Uint8ClampedArray {
  const { widthPx, heightPx } = DRAWING_SIZE;
  const context = createCanvasContext(DRAWING_SIZE);
  for (let cellPx = 96, opacity = 1; cellPx >= 3; cellPx /= 2, opacity *= 0.6) {
    const grid = new ImageData(
      Math.ceil(widthPx / cellPx / material.elongation),
      Math.ceil(heightPx / cellPx),
    );
    for (let offset = 0; offset < grid.data.length; offset += 4) {
      grid.data[offset] = random() * 255;
      grid.data[offset + 3] = 255;
    }
    const gridContext = createCanvasContext({ widthPx: grid.width, heightPx: grid.height });
    gridContext.putImageData(grid, 0, 0);
    context.globalAlpha = opacity;
    context.drawImage(gridContext.canvas, 0, 0, widthPx, heightPx);
  }
  return context.getImageData(0, 0, widthPx, heightPx).data;
}

/** Shades the height map as if lit from above. */
function drawSurface(context: CanvasContext, material: Material, random: RandomGenerator): void {
  const heights = createHeightMap(material, random);
  const image = new ImageData(DRAWING_SIZE.widthPx, DRAWING_SIZE.heightPx);
  const slopeOffset = 2 * 4 * DRAWING_SIZE.widthPx;
  const [red, green, blue] = material.rgb;
  for (let offset = 0; offset < heights.length; offset += 4) {
    const height = heights[offset] ?? 0;
    const slope = (heights[offset + slopeOffset] ?? height) - height;
    const brightness = 0.55 + height / 400 + slope / 55 + random() * 0.16;
    image.data[offset] = red * brightness;
    image.data[offset + 1] = green * brightness;
    image.data[offset + 2] = blue * brightness;
    image.data[offset + 3] = 255;
  }
  context.putImageData(image, 0, 0);
}

function drawClasts(context: CanvasContext, material: Material, random: RandomGenerator): void {
  const cornerCount = 7;
  for (let clastIndex = 0; clastIndex < material.clastCount; clastIndex++) {
    const radiusPx = 2 + random() ** 5 * 20;
    const outline = new Path2D();
    for (let cornerIndex = 0; cornerIndex < cornerCount; cornerIndex++) {
      const angle = ((cornerIndex + random()) / cornerCount) * 2 * Math.PI;
      const distancePx = radiusPx * (0.7 + random() * 0.4);
      outline.lineTo(Math.cos(angle) * distancePx, Math.sin(angle) * distancePx);
    }
    const brightness = 0.6 + random() * 0.6;
    const gradient = context.createLinearGradient(0, -radiusPx, 0, radiusPx);
    gradient.addColorStop(0, `rgb(${material.rgb.map((value) => value * brightness + 35).join(' ')})`);
    gradient.addColorStop(1, `rgb(${material.rgb.map((value) => value * brightness * 0.7).join(' ')})`);

    context.translate(random() * DRAWING_SIZE.widthPx, random() * DRAWING_SIZE.heightPx);
    context.fillStyle = 'rgb(20 10 0 / 45%)';
    context.fill(outline);
    context.translate(-radiusPx / 8, -radiusPx / 4);
    context.fillStyle = gradient;
    context.fill(outline);
    context.resetTransform();
  }
}

/** The `seed` of `renderTexture` that selects the material named `materialName`. */
export function getTextureSeed(materialName: MaterialName): number {
  return MATERIALS.findIndex(({ name }) => name === materialName);
}

/** A JPEG of soil or rock. Consecutive values of `seed` cycle through the materials. */
export function renderTexture(seed: number, size: ImageSize): Promise<Blob> {
  const material = getCyclicItem(MATERIALS, seed);
  const random = createRandomGenerator(seed);
  const drawingContext = createCanvasContext(DRAWING_SIZE);
  drawSurface(drawingContext, material, random);
  drawClasts(drawingContext, material, random);

  const outputContext = createCanvasContext(size);
  outputContext.drawImage(drawingContext.canvas, 0, 0, size.widthPx, size.heightPx);
  return encodeJpeg(outputContext, JPEG_QUALITY);
}
