export { ExerciseScreen as default } from '@/components/workouts/ExerciseScreen';
