export { ExercisesScreen as default } from '@/components/workouts/ExercisesScreen';
