import { pressControl, pressLocator } from '../support/preview';
import {
  createFailureStep,
  createFillStep,
  createHeadingStep,
  createRadioStep,
  createScrollStep,
  createSqlStep,
  defineState,
  EMPTY,
  SAMPLE,
} from './steps';

const BORN = { scenario: 'born' };
const ENDED = { scenario: 'ended' };

function deletePhotoFile(page) {
  return page.evaluate(() => {
    const { files } = window.fakeServices.fileSystem;
    files.delete([...files.keys()].find((uri) => uri.includes('/photos/')));
  });
}

/** The sample photos are far smaller than real ones. */
function enlargeScaledPhotos(page) {
  return page.evaluate(() => {
    const { files } = window.fakeServices.fileSystem;
    const getFile = files.get.bind(files);
    files.get = (uri) =>
      uri.includes('/sources/') && files.has(uri)
        ? { length: 200_000, slice: () => getFile(uri) }
        : getFile(uri);
  });
}

function stallPrinter(page) {
  return page.evaluate(() => {
    window.fakeServices.printer.printToPdf = () => new Promise(() => undefined);
  });
}

const openBook = ['Settings', /^Your book/];
const openTitle = [openBook, /^Title and dedication/];
const openCover = [openBook, /^Cover photo/];
const openContents = [openBook, /^What goes in/];
const waitForBook = createHeadingStep('Your book is ready');
const leaveOutEntry = (page) => pressControl(page, 'checkbox', /Jun 23/);

export const BOOK_STATES = [
  defineState('book', SAMPLE, openBook),
  defineState('book-born', BORN, openBook),
  defineState('book-loss', ENDED, openBook),
  defineState('book-empty', EMPTY, openBook, createHeadingStep('No pages yet')),
  defineState(
    'book-all-left-out',
    SAMPLE,
    createSqlStep('UPDATE diary_entry SET isExcludedFromBook = 1'),
    openBook,
  ),
  defineState('book-title', SAMPLE, openTitle),
  defineState(
    'book-title-too-long',
    SAMPLE,
    openTitle,
    createFillStep('Title', 'あなたを待っていた十か月の記録。'.repeat(4)),
  ),
  defineState('book-cover', SAMPLE, openCover, createRadioStep('No photo')),
  defineState('book-cover-ultrasound', SAMPLE, openCover, (page) =>
    pressLocator(page, page.getByRole('radio', { name: /^Ultrasound/ }).first()),
  ),
  defineState('book-cover-loss', ENDED, openCover),
  defineState('book-contents', SAMPLE, openContents, leaveOutEntry),
  defineState('book-preview', SAMPLE, openBook, 'Preview: Cover'),
  defineState('book-preview-month', SAMPLE, openBook, /^Preview: Month/, createScrollStep(/^Weeks \d/)),
  defineState('book-preview-birth', BORN, openBook, 'Preview: Welcome'),
  defineState(
    'book-progress',
    SAMPLE,
    openBook,
    stallPrinter,
    'PDF to print',
    createHeadingStep('Making your book'),
  ),
  defineState('book-ready', SAMPLE, openBook, deletePhotoFile, 'E-book (EPUB)', waitForBook),
  defineState('book-volumes', SAMPLE, openBook, enlargeScaledPhotos, 'PDF to print', waitForBook),
  defineState(
    'book-failed',
    SAMPLE,
    openBook,
    createFailureStep(/^appendBytes/),
    'E-book (EPUB)',
    createHeadingStep('Not enough space'),
  ),
];
