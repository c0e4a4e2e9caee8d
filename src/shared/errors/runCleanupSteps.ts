/** Runs every step, also after one fails, and returns the errors. */
export async function runCleanupSteps(steps: (() => Promise<void> | void)[]): Promise<unknown[]> {
  const errors: unknown[] = [];
  for (const step of steps) {
    try {
      await step();
    } catch (error) {
      errors.push(error);
    }
  }
  return errors;
}
