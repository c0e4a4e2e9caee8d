import * as fc from 'fast-check';
import { buildCrashReport } from './crashReport';

const APP_INFO = { appVersion: '1.0.0', osVersion: 'ios 18.2' };
const HERMES_FRAMES = [
  '    at saveEntry (address at /var/containers/Bundle/Application/1F2E/Tenmoon.app/main.jsbundle:1:52301)',
  '    at apply (native)',
  '    at anonymous (address at index.android.bundle:1:977)',
].join('\n');

function createHermesError(message) {
  return Object.assign(new RangeError(message), { stack: `RangeError: ${message}\n${HERMES_FRAMES}` });
}

const EXPECTED_REPORT = {
  errorClass: 'RangeError',
  stackFrames: ['saveEntry (main.jsbundle:1:52301)', 'anonymous (index.android.bundle:1:977)'],
  ...APP_INFO,
};

it('holds only the class, the frames without their directories, and the versions', () => {
  expect(buildCrashReport(createHermesError('64.8 kg on 2025-06-23'), APP_INFO)).toEqual(EXPECTED_REPORT);
});

it('drops message lines that look like frames', () => {
  const error = createHermesError('note:\n    at clinic (Tuesday:10:30)');

  expect(buildCrashReport(error, APP_INFO)).toEqual(EXPECTED_REPORT);
});

it('gives the same report for any message', () => {
  const line = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('    at home (noon:12:00)', 'RangeError', ''),
  );
  const property = fc.property(fc.array(line), (lines) => {
    expect(buildCrashReport(createHermesError(lines.join('\n')), APP_INFO)).toEqual(EXPECTED_REPORT);
  });
  fc.assert(property, { seed: 50, numRuns: 300 });
});

it('drops the stack when the message no longer matches it', () => {
  const error = Object.assign(createHermesError('a\n    at home (noon:12:00)'), { message: 'changed' });

  expect(buildCrashReport(error, APP_INFO).stackFrames).toEqual([]);
});

it('drops an error name that is not an identifier', () => {
  expect(buildCrashReport(Object.assign(new Error(), { name: 'due 2025-10-10' }), APP_INFO).errorClass).toBe(
    'Error',
  );
});

it('drops a thrown value that is not an error', () => {
  expect(buildCrashReport({ body: 'She waved' }, APP_INFO)).toEqual({
    errorClass: 'NonError',
    stackFrames: [],
    ...APP_INFO,
  });
});
