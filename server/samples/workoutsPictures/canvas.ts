import sharp from 'sharp';

export type Point = readonly [x: number, y: number];
export type Color = readonly [red: number, green: number, blue: number];
export type Box = readonly [left: number, top: number, right: number, bottom: number];

/** Drawings are 128 by 96 units, from the top left. */
const PIXELS_A_UNIT = 6;
const [WIDTH, HEIGHT] = [128 * PIXELS_A_UNIT, 96 * PIXELS_A_UNIT];
const CHANNELS = 3;

/** Paints pixels itself, because the server keeps sharp's SVG decoder turned off. */
export class Canvas {
  private readonly pixels: Buffer;

  constructor(ground: Color) {
    this.pixels = Buffer.alloc(WIDTH * HEIGHT * CHANNELS, Uint8Array.from(ground));
  }

  box(box: Box, color: Color): void {
    this.paint(box, color, () => -1);
  }

  disc(center: Point, radius: number, color: Color): void {
    this.line([center, center], 2 * radius, color);
  }

  /** With round ends and joints. */
  line(points: readonly Point[], width: number, color: Color): void {
    const radius = width / 2;
    const margin = radius + 1;
    points.slice(1).forEach(([x2, y2], index) => {
      const [x1, y1] = points[index];
      const [dx, dy] = [x2 - x1, y2 - y1];
      const lengthSquared = dx * dx + dy * dy || 1;
      const [left, right, top, bottom] = [Math.min(x1, x2), Math.max(x1, x2), Math.min(y1, y2), Math.max(y1, y2)];
      this.paint([left - margin, top - margin, right + margin, bottom + margin], color, (x, y) => {
        const along = Math.min(1, Math.max(0, ((x - x1) * dx + (y - y1) * dy) / lengthSquared));
        return Math.sqrt((x - x1 - along * dx) ** 2 + (y - y1 - along * dy) ** 2) - radius;
      });
    });
  }

  toPng(): Promise<Buffer> {
    return sharp(this.pixels, { raw: { width: WIDTH, height: HEIGHT, channels: CHANNELS } })
      .png({ compressionLevel: 3 })
      .toBuffer();
  }

  /** `distance` is to the shape's edge, and negative inside it. A pixel on the edge is blended. */
  private paint(bounds: Box, color: Color, distance: (x: number, y: number) => number): void {
    const { pixels } = this;
    const [left, top, right, bottom] = bounds.map((edge) => Math.max(0, Math.round(edge * PIXELS_A_UNIT)));
    for (let row = top; row < Math.min(bottom, HEIGHT); row += 1) {
      for (let column = left; column < Math.min(right, WIDTH); column += 1) {
        const cover = Math.min(1, 0.5 - distance(column / PIXELS_A_UNIT, row / PIXELS_A_UNIT) * PIXELS_A_UNIT);
        if (cover <= 0) continue;
        const at = (row * WIDTH + column) * CHANNELS;
        for (let channel = 0; channel < CHANNELS; channel += 1) {
          pixels[at + channel] += Math.round((color[channel] - pixels[at + channel]) * cover);
        }
      }
    }
  }
}
