// Draws the app's icons from assets/mark.svg. Run `npx tsx scripts/drawIcons.ts` after changing it.
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { LIGHT_PALETTE } from '@/theme/tokens';

const MARK = readFileSync('assets/mark.svg', 'utf8');
const SILHOUETTE = MARK.replace(/#\w{6}/g, '#FFFFFF');

// `share` is the mark's part of the width. Android's masks keep only the middle of an adaptive icon.
const ICONS = [
  { name: 'icon', svg: MARK, size: 1024, share: 0.68, solid: true },
  { name: 'favicon', svg: MARK, size: 96, share: 0.84, solid: true },
  { name: 'splash', svg: MARK, size: 512, share: 0.66 },
  { name: 'adaptive', svg: MARK, size: 1024, share: 0.48 },
  { name: 'monochrome', svg: SILHOUETTE, size: 1024, share: 0.48 },
  { name: 'notification', svg: SILHOUETTE, size: 96, share: 0.92 },
];

async function draw({ name, svg, size, share, solid }: (typeof ICONS)[number]): Promise<void> {
  const input = await sharp(Buffer.from(svg), { density: 800 })
    .resize(Math.round(size * share))
    .toBuffer();
  const background = solid ? LIGHT_PALETTE.spruce : '#00000000';
  const icon = sharp({ create: { width: size, height: size, channels: 4, background } }).composite([{ input }]);
  // The App Store refuses an icon with an alpha channel.
  await (solid ? icon.removeAlpha() : icon).png().toFile(`assets/${name}.png`);
}

void Promise.all(ICONS.map(draw));
