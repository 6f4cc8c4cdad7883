// Draws the PNG files in assets/ from assets/mark.svg. Run it with `npx tsx scripts/drawIcons.ts` after changing that.
import { readFileSync } from 'node:fs';

import sharp from 'sharp';

import { DARK_PALETTE, LIGHT_PALETTE } from '@/theme/tokens';

interface Picture {
  size: number;
  /** How much of the width the mark takes. */
  share: number;
  bowl: string;
  leaves: string;
  ground?: string;
}

const ON_GREEN = { bowl: LIGHT_PALETTE.page, leaves: DARK_PALETTE.olive };
// Android tints these itself.
const WHITE = { bowl: '#FFFFFF', leaves: '#FFFFFF' };
// A launcher may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE = { size: 1024, share: 0.48 };

const PICTURES: Record<string, Picture> = {
  icon: { size: 1024, share: 0.68, ...ON_GREEN, ground: LIGHT_PALETTE.spruce },
  favicon: { size: 96, share: 0.8, ...ON_GREEN, ground: LIGHT_PALETTE.spruce },
  adaptive: { ...ADAPTIVE, ...ON_GREEN },
  monochrome: { ...ADAPTIVE, ...WHITE },
  notification: { size: 96, share: 0.92, ...WHITE },
  splash: { size: 800, share: 0.75, bowl: LIGHT_PALETTE.spruce, leaves: LIGHT_PALETTE.olive },
  'splash-dark': { size: 800, share: 0.75, ...ON_GREEN },
};

const MARK = readFileSync('assets/mark.svg', 'utf8');

async function draw(name: string, { size, share, bowl, leaves, ground }: Picture): Promise<void> {
  const margin = (100 / share - 100) / 2;
  const box = [-margin, -margin, 100 / share, 100 / share].join(' ');
  const svg = MARK.replace(/viewBox="[^"]+"/, `viewBox="${box}" width="${size}" height="${size}" color="${bowl}"`);
  const picture = sharp(Buffer.from(svg.replace('class="leaves"', `fill="${leaves}"`)));
  // The App Store refuses an icon with an alpha channel.
  await (ground ? picture.flatten({ background: ground }) : picture).png().toFile(`assets/${name}.png`);
}

for (const [name, picture] of Object.entries(PICTURES)) void draw(name, picture);
