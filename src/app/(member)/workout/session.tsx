export { SessionScreen as default } from '@/components/workouts/SessionScreen';
