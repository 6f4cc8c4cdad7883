export { MealsScreen as default } from '@/components/meals/MealsScreen';
