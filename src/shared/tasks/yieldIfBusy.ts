const MAX_BUSY_MS = 25;

let lastYieldMs = 0;

/** Lets the screen paint and take a tap, unless that was possible a moment ago. Await it between the steps of long work. */
export async function yieldIfBusy(): Promise<void> {
  if (performance.now() - lastYieldMs < MAX_BUSY_MS) return;
  await new Promise((resolve) => setTimeout(resolve));
  lastYieldMs = performance.now();
}
