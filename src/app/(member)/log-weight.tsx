export { LogWeightScreen as default } from '@/components/progress/LogWeightScreen';
