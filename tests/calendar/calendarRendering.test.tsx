import { screen } from '@testing-library/react-native';
import * as dateText from '@/src/shared/dates/dateText';
import { openTab, pickValue, renderApp } from '@/tests/support/renderApp';

it('formats no other row again after a jump', async () => {
  await renderApp();
  await openTab('Calendar');
  await screen.findByRole('button', { name: /^Thu, Jun 26/ });
  const formatWeekday = jest.spyOn(dateText, 'formatWeekday');

  await pickValue('Date', '2025-06-26');

  expect(formatWeekday.mock.calls.filter(([date]) => date !== '2025-06-26')).toEqual([]);
});
