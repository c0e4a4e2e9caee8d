import { createDatedFiles, pickFiles, pickFilesByDate } from '../support/diary';
import { pressLocator } from '../support/preview';
import {
  createFailureStep,
  createHeadingStep,
  createPickStep,
  createScrollStep,
  createTabStep,
  defineState,
  SAMPLE,
} from './steps';

const TAKEN_DATES = [
  '2025-03-04',
  '2025-03-04',
  '2025-03-04',
  '2025-03-04',
  '2025-03-28',
  '2025-03-28',
  '2025-04-25',
];
const UNUSABLE_DATES = [null, '2019-08-14'];

const createPickFilesStep = (takenDates) => async (page) =>
  pickFilesByDate(page, await createDatedFiles(page, takenDates));
const pickDatedPhotos = [createPickFilesStep(TAKEN_DATES), createHeadingStep('Add 7 photos')];
const pickMixedPhotos = [
  createPickFilesStep([...TAKEN_DATES, ...UNUSABLE_DATES]),
  createHeadingStep('Add 9 photos'),
];
const openImport = [createTabStep('Diary'), 'Add photos by date'];

/** Lets two photos through. */
function stallThirdPhoto(page) {
  return page.evaluate(() => {
    const decodeImage = window.createImageBitmap;
    let callCount = 0;
    window.createImageBitmap = (blob) => (++callCount > 2 ? new Promise(() => undefined) : decodeImage(blob));
  });
}

const DAMAGED_FILE = {
  name: 'damaged.jpg',
  mimeType: 'image/jpeg',
  buffer: Buffer.from('2025:03:04 12:00:00'),
};

export const IMPORT_STATES = [
  defineState('import-start', SAMPLE, openImport),
  defineState(
    'import-fetching',
    SAMPLE,
    openImport,
    (page) => page.on('filechooser', () => undefined),
    'Choose photos',
  ),
  defineState('import-review', SAMPLE, pickMixedPhotos),
  defineState(
    'import-review-long-day',
    SAMPLE,
    createPickFilesStep(Array(11).fill('2025-06-08')),
    createHeadingStep('Add 11 photos'),
  ),
  defineState(
    'import-review-choices',
    SAMPLE,
    pickDatedPhotos,
    (page) => pressLocator(page, page.getByRole('checkbox').nth(1)),
    /^Type for Tue, Mar 4/,
    'Ultrasound',
  ),
  defineState('import-dates', SAMPLE, pickMixedPhotos, /^2 photos need a date/),
  defineState(
    'import-dates-chosen',
    SAMPLE,
    pickMixedPhotos,
    /^2 photos need a date/,
    createPickStep(/^Photo 1,/, '2025-05-10'),
  ),
  defineState('import-dates-missing', SAMPLE, pickMixedPhotos, 'Add to 3 days'),
  defineState(
    'import-progress',
    SAMPLE,
    pickDatedPhotos,
    stallThirdPhoto,
    'Add to 3 days',
    createScrollStep('28%'),
  ),
  defineState(
    'import-failed',
    SAMPLE,
    pickDatedPhotos,
    createFailureStep(/^moveFile/),
    'Add to 3 days',
    createScrollStep(/out of space/),
  ),
  defineState('import-done', SAMPLE, pickDatedPhotos, 'Add to 3 days', createHeadingStep('7 photos added')),
  defineState(
    'import-unreadable',
    SAMPLE,
    openImport,
    (page) => pickFiles(page, 'Choose photos', DAMAGED_FILE),
    'Add to 1 day',
    createHeadingStep('No new photos'),
  ),
];
