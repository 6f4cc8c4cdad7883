export { useSupportLifecycle } from './lifecycle';
export { useUnreadReplies } from './unread';
