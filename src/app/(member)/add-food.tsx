export { AddFoodScreen as default } from '@/components/diary/AddFoodScreen';
