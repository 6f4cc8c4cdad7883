import { TurboModuleRegistry } from 'react-native';

import { anonymousError } from '@/domain/crashes/anonymousError';

import type { CrashReports } from './crashReports.types';

type RejectionTracking = { allRejections: boolean; onUnhandled: (id: number, reason: unknown) => void };
declare const HermesInternal: { enablePromiseRejectionTracker?: (options: RejectionTracking) => void } | undefined;

let send: ((error: Error) => void) | undefined;

function record(error: unknown): void {
  send?.(anonymousError(error));
}

function start(): void {
  // A build without the Google service files has no Firebase, and the library then throws as it loads.
  if (__DEV__ || !TurboModuleRegistry.get('NativeRNFBTurboCrashlytics')) return;
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const library: typeof import('@react-native-firebase/crashlytics') = require('@react-native-firebase/crashlytics');
  const crashlytics = library.getCrashlytics();
  send = (error) => library.recordError(crashlytics, error);

  // The library has just set a handler that sends the whole error and passes it on to a native crash. Ours goes first.
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => report(anonymousError(error), isFatal));
  // The library watches only a Promise polyfill that Hermes doesn't use.
  if (typeof HermesInternal !== 'undefined') {
    HermesInternal.enablePromiseRejectionTracker?.({ allRejections: true, onUnhandled: (_, reason) => record(reason) });
  }
}

export const crashReports: CrashReports = { start, record };
