export { PlanScreen as default } from '@/components/workouts/PlanScreen';
