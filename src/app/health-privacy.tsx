export { HealthPrivacyScreen as default } from '@/components/health/HealthPrivacyScreen';
