import { pickFiles } from '../support/diary';
import { pressControl } from '../support/preview';
import {
  createFailureStep,
  createFillStep,
  createRadioStep,
  createSqlStep,
  createTabStep,
  defineState,
  EMPTY,
  SAMPLE,
} from './steps';

const BORN = { scenario: 'born' };
const SECOND = { scenario: 'second' };

const openComparison = [createTabStep('Diary'), createRadioStep('Belly'), 'Compare'];
const openWeekCard = [/^This week/, 'Share this week'];
const createCheckStep = (name) => (page) => pressControl(page, 'checkbox', name);
const waitForError = (page) => page.getByRole('alert').first().waitFor();
const waitForSave = (page) => page.getByRole('button', { name: 'Save', disabled: false }).waitFor();

/** Presses `buttonName`, and answers with the photo that the screen shows first. */
function createPhotoStep(buttonName) {
  return async (page) => {
    const image = page.getByRole('img', { name: /^(Your last photo|Left)/ }).locator('img');
    const buffer = await image.screenshot({ type: 'jpeg' });
    await pickFiles(page, buttonName, { name: 'belly.jpg', mimeType: 'image/jpeg', buffer });
  };
}

const takePhoto = ['Belly photo', createPhotoStep('Take photo'), waitForSave];

function createSearchSteps(title, body, searchText) {
  return [
    createSqlStep(
      `UPDATE diary_entry SET title = '${title}', body = '${body}' WHERE title = 'She waved at us'`,
    ),
    createTabStep('Diary'),
    'Search',
    createFillStep('Search titles and text', searchText),
  ];
}

export const PICTURE_STATES = [
  defineState('belly-first', EMPTY, 'Belly photo'),
  defineState('belly-pose', SAMPLE, 'Belly photo'),
  defineState('belly-review', SAMPLE, takePhoto),
  defineState('belly-retake', SAMPLE, takePhoto, createPhotoStep('Retake'), createRadioStep('Photo 2')),
  defineState('belly-saved', SAMPLE, takePhoto, 'Save'),
  defineState(
    'belly-disk-full',
    SAMPLE,
    'Belly photo',
    createFailureStep(/^moveFile/),
    createPhotoStep('Take photo'),
    waitForError,
  ),
  defineState('belly-earlier-pregnancy', SECOND, openComparison, createRadioStep('With Hana')),
  defineState('share-comparison', SAMPLE, openComparison, 'Share as a picture'),
  defineState('share-week', SAMPLE, openWeekCard),
  defineState(
    'share-week-twins',
    { scenario: 'twins' },
    openWeekCard,
    createCheckStep('Show the names'),
    createCheckStep('Show the due date'),
  ),
  defineState(
    'share-week-no-drawing',
    SAMPLE,
    createSqlStep("INSERT INTO settings VALUES ('babyDrawingVisible', 'false')"),
    openWeekCard,
  ),
  defineState(
    'share-week-error',
    SAMPLE,
    openWeekCard,
    createFailureStep(/^writeFile/),
    'Share picture',
    waitForError,
  ),
  defineState('share-birth', BORN, 'Share the news'),
  defineState('share-birth-no-photo', BORN, 'Share the news', createCheckStep('Show the photo')),
  defineState(
    'share-birth-twins',
    BORN,
    createSqlStep(
      "UPDATE pregnancy SET activeBabies = 'both'",
      "UPDATE baby SET name = 'Alexandria Marguerite'",
    ),
    'Share the news',
  ),
  defineState(
    'search-japanese',
    SAMPLE,
    createSearchSteps(
      '健診の日',
      `${'今日は朝から雨でした。'.repeat(20)}夜になって赤ちゃんが初めて動きました。`,
      '赤ちゃん',
    ),
  ),
  defineState('search-arabic', SAMPLE, createSearchSteps('طِفْلُنَا', 'اليوم رأينا الطِّفْل يلوح لنا بيده.', 'طفل')),
];
