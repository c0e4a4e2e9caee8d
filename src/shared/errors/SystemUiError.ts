export type SystemUi = 'shareSheet' | 'documentPicker' | 'directoryPicker';

/** The operating system failed to present `systemUi` or to deliver its result. */
export class SystemUiError extends Error {
  override name = 'SystemUiError';

  constructor(
    readonly systemUi: SystemUi,
    cause: unknown,
  ) {
    super(`${systemUi} failed: ${String(cause)}`);
  }
}
