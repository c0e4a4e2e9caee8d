import { restartPreview } from './storedRecords';

/** Opens the preview with `options` as its query, and waits for the first screen. */
export async function openPreview(page, options = {}) {
  await page.goto(`/?${new URLSearchParams(options)}`);
  await page.getByRole('heading').first().waitFor({ timeout: 60_000 });
}

/** A string `name` must match exactly. */
export function pressControl(page, role, name) {
  return page.getByRole(role, { name, exact: true }).click();
}

export function pressButton(page, name) {
  return pressControl(page, 'button', name);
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
