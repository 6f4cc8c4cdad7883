export { EntryScreen as default } from '@/components/catalog/EntryScreen';
