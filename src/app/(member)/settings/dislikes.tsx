export { DislikesScreen as default } from '@/components/settings/DislikesScreen';
