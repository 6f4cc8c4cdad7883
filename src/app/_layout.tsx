import { ScreenError } from '@/components/shell/ErrorScreen';

export { AppError as ErrorBoundary } from '@/components/shell/ErrorScreen';
export { RootLayout as default } from '@/components/shell/RootLayout';

export const unstable_settings = { screenErrorBoundary: ScreenError };
