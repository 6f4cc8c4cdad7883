import { z } from 'zod';

import written from './poses.json';

const pointSchema = z
  .string()
  .transform((text) => text.split(',').map(Number))
  .pipe(z.tuple([z.number(), z.number()]));

/** Written as "x,y x,y". */
const pathSchema = z
  .string()
  .transform((text) => text.split(' '))
  .pipe(z.array(pointSchema));

const poseSchema = z.object({
  /** From the side, the figure faces right. */
  view: z.enum(['side', 'front']),
  furniture: z.enum(['none', 'chair', 'chairFront', 'counter', 'counterBehind', 'wall', 'rug']),
  /** Head, shoulders, hips. */
  body: pathSchema,
  /** Elbow, hand. The first arm and the first leg are the far ones, or those on the picture's left. */
  arms: z.tuple([pathSchema, pathSchema]),
  /** Knee, ankle, toe. */
  legs: z.tuple([pathSchema, pathSchema]),
  /** Where the nose points, if not to the right. */
  facing: pointSchema.default([1, 0]),
  /** The movement, each ending in an arrowhead. */
  arrows: z.array(pathSchema).default([]),
});
export type Pose = z.infer<typeof poseSchema>;

/** A written pose names a posture, and gives only the parts that differ from it. */
export function samplePose(exerciseId: string): Pose {
  const postures: Record<string, object> = written.postures;
  const poses: Record<string, { posture: string } | undefined> = written.poses;
  const pose = poses[exerciseId];
  if (!pose) throw new Error(`The sample exercise "${exerciseId}" has no pose.`);
  return poseSchema.parse({ ...postures[pose.posture], ...pose });
}
