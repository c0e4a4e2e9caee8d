import { chooseFile, waitForHeading } from '../support/backupFlows';
import { fillField } from '../support/diary';
import {
  failOperations,
  openTab,
  pickValue,
  pressButton,
  pressControl,
  relaunchWithFailure,
} from '../support/preview';
import { restartPreview, runSql } from '../support/storedRecords';

/** A step is a function of the page, or the name of a button to press. A list of steps is a step too. */

export const EMPTY = { scenario: 'empty' };
export const SAMPLE = { scenario: 'sample' };

export async function runSteps(page, steps) {
  for (const step of steps.flat(Infinity))
    await (typeof step === 'function' ? step(page) : pressButton(page, step));
}

/** `options` is the preview's query, and `steps` lead from the first screen to the state. */
export function defineState(name, options, ...steps) {
  return { name, options, prepare: (page) => runSteps(page, steps) };
}

export const createTabStep = (name) => (page) => openTab(page, name);
export const createRadioStep = (name) => (page) => pressControl(page, 'radio', name);
export const createPickStep = (name, value) => (page) => pickValue(page, name, value);
export const createFillStep = (label, text) => (page) => fillField(page, label, text);
export const createFileStep = (file) => (page) => chooseFile(page, file);
export const createHeadingStep = (name) => (page) => waitForHeading(page, name);
export const createFailureStep = (pattern) => (page) => failOperations(page, pattern);
export const createLaunchFailureStep = (pattern) => (page) => relaunchWithFailure(page, pattern);

export function createScrollStep(text) {
  return (page) =>
    page
      .getByText(text)
      .last()
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Runs `statements` and restarts the preview. */
export function createSqlStep(...statements) {
  return [...statements.map((source) => (page) => runSql(page, source)), restartPreview];
}

export function createOutcomeStep(outcome, endDate) {
  return createSqlStep(`UPDATE pregnancy SET outcome = '${outcome}', endDate = '${endDate}'`);
}

export function createRegionStep(region) {
  return createSqlStep(`INSERT INTO settings VALUES ('region', '"${region}"')`);
}
