import { DOUBLE_TAP_DISTANCE, DOUBLE_TAP_INTERVAL_MS } from '@/src/shared/hooks/useGuardedPress';
import { restartPreview } from './storedRecords';

/** Opens the preview with `options` as its query, and waits for the first screen. */
export async function openPreview(page, options = {}) {
  await page.goto(`/?${new URLSearchParams(options)}`);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

const lastPresses = new WeakMap();

/** Clicks `locator`. Where the previous click was, it first waits, since the app ignores half of a double tap. */
export async function pressLocator(page, locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  const press = { x: x + width / 2, y: y + height / 2 };
  const lastPress = lastPresses.get(page);
  if (lastPress && Math.hypot(press.x - lastPress.x, press.y - lastPress.y) < 2 * DOUBLE_TAP_DISTANCE) {
    await page.waitForTimeout(Math.max(lastPress.time + DOUBLE_TAP_INTERVAL_MS - Date.now(), 0));
  }
  await locator.click();
  lastPresses.set(page, { ...press, time: Date.now() });
}

/** A string `name` must match exactly. */
export function getControl(page, role, name) {
  return page.getByRole(role, { name, exact: true });
}

export function pressControl(page, role, name) {
  return pressLocator(page, getControl(page, role, name));
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
}

/** Clicks the center of the button `name`, and the same position 200 ms later. */
export async function tapTwice(page, name) {
  const button = getControl(page, 'button', name);
  await button.click({ trial: true });
  const { x, y, width, height } = await button.boundingBox();
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  const session = await page.context().newCDPSession(page);
  // Each event carries its own time, so a busy machine cannot stretch the interval.
  const startSeconds = Date.now() / 1000;
  for (const timestamp of [startSeconds, startSeconds + 0.2]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await session.send('Input.dispatchMouseEvent', {
        type,
        x: x + width / 2,
        y: y + height / 2,
        button: 'left',
        clickCount: 1,
        timestamp,
      });
    }
    await page.waitForTimeout(200);
  }
}

export function openTab(page, name) {
  return pressControl(page, 'tab', name);
}

/** Presses the button `name`, which opens a date or time picker, and confirms `value` in it. */
export async function pickValue(page, name, value) {
  await pressButton(page, name);
  await page.getByLabel('Picker value').fill(value);
  await pressButton(page, 'Done');
}

/** Makes every later file or database operation whose description matches `pattern` fail. */
export function failOperations(page, pattern) {
  return page.evaluate((source) => {
    window.fakeServices.disk.beforeOperation = ({ description }) => {
      if (new RegExp(source).test(description)) throw new Error('ENOSPC: no space left on device');
    };
  }, pattern.source);
}

/** Restarts the preview with the operations that match `pattern` failing from launch, for data that loads then. */
export async function relaunchWithFailure(page, pattern) {
  await page.addInitScript((source) => {
    Object.defineProperty(window, 'fakeServices', {
      set({ disk }) {
        disk.beforeOperation = ({ description }) => {
          if (new RegExp(source).test(description)) throw new Error('SQLITE_IOERR: disk I/O error');
        };
      },
    });
  }, pattern.source);
  await restartPreview(page);
}
