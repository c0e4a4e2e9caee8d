import { t } from '@lingui/core/macro';
import { screen } from '@testing-library/react-native';
import { listCitations, WEEK_TEXTS } from '@/src/shared/weekGuide/weekTexts';
import { pressButton, renderApp } from '@/tests/support/renderApp';

beforeEach(async () => {
  await renderApp();
  await pressButton('Settings');
});

it('shows the notice of the mark and the version', () => {
  expect(screen.getByText('The emblem is Tenmoon’s own.')).toBeOnTheScreen();
  expect(screen.getByText(/^Version \d+\.\d+\.\d+$/)).toBeOnTheScreen();
});

it('says that exported files are not encrypted', async () => {
  await pressButton('Privacy');

  expect(screen.getByText(/are not encrypted/)).toBeOnTheScreen();
});

it('names the source of the growth band', async () => {
  await pressButton('Sources');

  expect(screen.getByText(/Kiserud/)).toBeOnTheScreen();
});

it('names the source of every passage of the week guide', async () => {
  const citations = new Set(WEEK_TEXTS.flatMap(listCitations));

  await pressButton('Sources');

  expect(citations.size).toBe(12);
  expect([...citations].filter(({ detail }) => screen.queryAllByText(t(detail)).length === 0)).toEqual([]);
});

it('names sources for the warning signs and every tool', async () => {
  await pressButton('Sources');

  for (const name of ['Warning signs', 'Movements', 'Contractions', 'Blood pressure', 'Planning']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

it('shows the full text of a license', async () => {
  await pressButton('Licenses');

  await pressButton('Show the license of @babel/runtime');

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});
