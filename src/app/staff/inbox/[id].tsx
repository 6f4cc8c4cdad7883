export { InboxThreadScreen as default } from '@/components/inbox/InboxScreen';
