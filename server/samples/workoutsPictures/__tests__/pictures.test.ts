import { expect, it } from 'vitest';

import { cleanImage } from '../../../media/images';
import { sampleExercises } from '../../workouts';
import { drawPose } from '../drawPose';
import { samplePose } from '../poses';

it('draws a different picture for each sample exercise, of a kind that an upload could be', async () => {
  const pictures = await Promise.all(sampleExercises().map(({ id }) => drawPose(samplePose(id))));
  expect(new Set(pictures.map((picture) => picture.toString('base64'))).size).toBe(30);
  await expect(cleanImage(pictures[0])).resolves.toHaveProperty('bytes');
});
