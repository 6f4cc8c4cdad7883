import sharp from 'sharp';

import { Refused } from '../http/refusals';

export const LARGEST_UPLOAD_BYTES = 10 * 1024 * 1024;
const MOST_PIXELS = 64_000_000;
const LONGEST_SIDE = 2048;

// Only these decoders ever see an upload, whatever it is named. SVG, which can hold a script, is not among them.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`) });
sharp.cache(false);

export interface StoredImage {
  bytes: Buffer;
  content_type: string;
}

/** Redraws an upload upright and no larger than a screen needs, which leaves behind its EXIF data and location. */
export async function cleanImage(upload: Buffer): Promise<StoredImage> {
  try {
    const bytes = await sharp(upload, { limitInputPixels: MOST_PIXELS, failOn: 'error' })
      .rotate()
      .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
    return { bytes, content_type: 'image/jpeg' };
  } catch (error) {
    if (error instanceof Error && error.message.includes('pixel limit'))
      throw new Refused(413, 'too_large', `This picture is over ${MOST_PIXELS / 1e6} megapixels. Send a smaller one.`);
    throw new Refused(
      415,
      'not_an_image',
      'This file is not a picture that can be opened. Send a JPEG, PNG, WebP or GIF.',
    );
  }
}
