export { TransferScreen as default } from '@/components/catalog/TransferScreen';
