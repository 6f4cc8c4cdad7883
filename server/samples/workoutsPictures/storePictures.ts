import type { Exercise } from '@/domain/workouts/exercise';

import type { Database } from '../../db/connection';
import { mediaUrl } from '../../media/addresses';
import { media } from '../../media/tables';
import { drawPose } from './drawPose';
import { samplePose } from './poses';

/** Stores each exercise's drawing where staff's uploads go, and gives the exercises back with their addresses. */
export function withStoredPictures(db: Database, exercises: readonly Exercise[]): Promise<Exercise[]> {
  return Promise.all(
    exercises.map(async (exercise) => {
      const bytes = await drawPose(samplePose(exercise.id));
      const [{ id }] = await db.insert(media).values({ bytes, content_type: 'image/png' }).returning({ id: media.id });
      return { ...exercise, image_url: mediaUrl(id) };
    }),
  );
}
