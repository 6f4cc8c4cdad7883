export { ArticlesScreen as default } from '@/components/help/ArticlesScreen';
