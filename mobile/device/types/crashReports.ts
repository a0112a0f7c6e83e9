export interface CrashReporter {
  /** From then on every uncaught error passes through `scrub` before it is reported. */
  start(scrub: (error: unknown) => Error): Promise<void>;
  setEnabled(enabled: boolean): Promise<void>;
  /** Kept, and sent when the network allows. */
  record(error: Error): Promise<void>;
}
