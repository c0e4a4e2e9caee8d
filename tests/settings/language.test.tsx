import { screen, waitFor } from '@testing-library/react-native';
import { findHeading, openSettingsRow } from '@/tests/support/backupFlows';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import {
  createSeededServices,
  launchApp,
  pressButton,
  pressControl,
  renderApp,
  restartApp,
  resumeApp,
} from '@/tests/support/renderApp';
import { buildRouteRecords, visitEveryRoute } from '@/tests/support/routes';

async function launchInLanguages(languageCodes, records) {
  const services = await createSeededServices({ records });
  services.locale.getLanguageCodes = () => languageCodes;
  const runtime = await launchApp(services);
  return { services, runtime };
}

async function chooseJapanese() {
  await openSettingsRow(/^Language/);
  await pressControl('radio', '日本語');
  await findHeading('言語');
}

it.each([
  [['ja', 'en'], '今日'],
  [['de', 'ja'], '今日'],
  [['de'], 'Today'],
])('follows the phone’s languages %j', async (languageCodes, expectedHeading) => {
  await launchInLanguages(languageCodes);

  expect(screen.getByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});

it('follows a change of the phone’s language on resume', async () => {
  const { services } = await launchInLanguages(['en']);

  services.locale.getLanguageCodes = () => ['ja'];
  resumeApp();

  expect(await findHeading('今日')).toBeOnTheScreen();
});

it('translates the screens that are already open', async () => {
  await renderApp();
  await chooseJapanese();

  await pressButton('閉じる');

  expect(await findHeading('設定')).toBeOnTheScreen();
});

it('keeps the chosen language and its dates after a restart', async () => {
  const services = await renderApp();
  await chooseJapanese();

  await restartApp(services);

  expect(screen.getByText('6月25日水曜日')).toBeOnTheScreen();
});

it('uses the system font for Japanese', async () => {
  await launchInLanguages(['ja']);

  expect(screen.getByRole('heading', { name: '今日' })).toHaveStyle({
    fontFamily: undefined,
    fontWeight: '700',
  });
});

it('schedules the reminders again in the new language', async () => {
  const services = await renderApp({
    records: buildRecordSet({ settings: { enabledReminders: ['backup'] } }),
  });
  services.notifications.permission = 'granted';

  await chooseJapanese();

  await waitFor(() =>
    expect(services.notifications.scheduled).toMatchObject([
      { title: expect.stringContaining('バックアップ') },
    ]),
  );
});

it('shows no English word on any route in Japanese', async () => {
  const records = buildRouteRecords();
  const { runtime } = await launchInLanguages(['ja'], records);
  const englishTexts = [];

  await visitEveryRoute(runtime, records, (routeName) => {
    if (['Licenses', 'Sources'].includes(routeName)) return;
    const texts = screen.queryAllByText(/\b(the|your|and|to|of|week|days?|add|save)\b/i);
    englishTexts.push(...texts.map(({ props }) => props.children));
  });

  expect(englishTexts).toEqual([]);
});
