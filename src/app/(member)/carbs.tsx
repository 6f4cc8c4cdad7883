export { CarbsScreen as default } from '@/components/carbs/CarbsScreen';
