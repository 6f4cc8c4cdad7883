export { ChallengeScreen as default } from '@/components/workouts/ChallengeScreen';
