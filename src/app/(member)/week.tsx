export { WeekScreen as default } from '@/components/meals/WeekScreen';
