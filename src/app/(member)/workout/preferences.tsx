export { PreferencesScreen as default } from '@/components/workouts/PreferencesScreen';
