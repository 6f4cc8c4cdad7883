export { CookScreen as default } from '@/components/recipe/CookScreen';
