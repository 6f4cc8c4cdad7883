export { CoverageScreen as default } from '@/components/catalog/CoverageScreen';
