export { ArticleScreen as default } from '@/components/help/ArticleScreen';
