export { MemberLayout as default } from '@/components/shell/MemberLayout';

// A screen opened by a link has the tabs behind it.
export const unstable_settings = { anchor: '(tabs)' };
