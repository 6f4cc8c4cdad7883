export { SubscriptionScreen as default } from '@/components/settings/SubscriptionScreen';
