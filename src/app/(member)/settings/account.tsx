export { AccountScreen as default } from '@/components/settings/AccountScreen';
