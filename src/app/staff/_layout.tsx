export { StaffLayout as default } from '@/components/shell/StaffLayout';
