import { catalogEntries } from '../catalog/tables';
import { importCatalog } from '../catalog/transfer';
import type { Database } from '../db/connection';
import { sampleRecipes } from './recipes';
import { sampleChallenges, sampleExercises } from './workouts';
import { withStoredPictures } from './workoutsPictures/storePictures';

/** Fills an empty catalog through the import that staff use. One that holds anything is left as it is. */
export async function loadSampleCatalog(db: Database): Promise<void> {
  if ((await db.$count(catalogEntries)) > 0) return;
  const exercises = await withStoredPictures(db, sampleExercises());
  await importCatalog(db, { recipes: sampleRecipes(), exercises, challenges: sampleChallenges() });
}
