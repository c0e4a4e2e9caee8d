import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { expect, test } from '@playwright/test';
import { openClinicSummary } from './support/bloodPressures';
import { openPreview, pressButton } from './support/preview';
import { restartPreview, runSql } from './support/storedRecords';

const FOOTER = 'Not a clinical record.';

/** Prints the HTML that a phone's printer would get on Letter, the shorter page, and returns each page's text. */
async function printSummary(page) {
  await openClinicSummary(page);
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share PDF')]);
  const path = test.info().outputPath('summary.pdf');
  const printPage = await page.context().newPage();
  await printPage.setContent(readFileSync(await download.path(), 'utf8'));
  await printPage.pdf({ path, format: 'Letter' });
  return execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' }).split('\f').slice(0, -1);
}

test('the clinician’s PDF holds the dates, the weights and the blood pressure', async ({ page }) => {
  await openPreview(page, { scenario: 'sample' });

  expect(await printSummary(page)).toEqual([
    expect.stringMatching(/24w5d[^]*Oct 10, 2025[^]*124\/78[^]*64\.\d kg[^]*702 g[^]*Questions/),
  ]);
});

for (const [script, question] of [
  ['English', 'Is it safe for me to fly in August if the flight is longer than six hours? '],
  ['short words', 'Why? '],
  ['capitals', 'WHEN WILL WE KNOW MORE? '],
  ['Japanese', '八月に飛行機に乗っても大丈夫ですか？👶'],
]) {
  test(`the clinician’s PDF is one whole page with too many questions in ${script}`, async ({ page }) => {
    const note = Array.from({ length: 40 }, (_, index) => question.repeat(1 + (index % 8))).join('\n');
    await openPreview(page, { scenario: 'twins' });
    await runSql(page, 'UPDATE clinic_appointment SET note = ?', [note]);
    await runSql(page, 'UPDATE blood_pressure SET note = ?, systolic = 165', [question.repeat(5)]);
    await runSql(page, `INSERT OR REPLACE INTO settings VALUES ('weightUnit', '"st"')`);
    await restartPreview(page);

    expect(await printSummary(page)).toEqual([expect.stringContaining(FOOTER)]);
  });
}
