export interface BackgroundWork {
  /** Asks the phone to run the work now and then while the app is closed. The phone decides when, and whether. */
  schedule(): Promise<void>;
  cancel(): Promise<void>;
}

/** Call it while the bundle loads: the phone starts the work without drawing any screen. */
export type DefineBackgroundWork = (name: string, work: () => Promise<void>) => BackgroundWork;
