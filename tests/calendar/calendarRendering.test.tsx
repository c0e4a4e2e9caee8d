import { screen } from '@testing-library/react-native';
import { openTab, pickValue, renderApp } from '@/tests/support/renderApp';

const mockRenderedDates = [];

jest.mock('@/src/screens/calendar/CalendarRow', () => {
  const { CalendarRow } = jest.requireActual('@/src/screens/calendar/CalendarRow');
  function RecordingRow(props) {
    mockRenderedDates.push(props.date);
    return CalendarRow.type(props);
  }
  // Keeps the real memo wrapper around a render function that records its calls.
  return { CalendarRow: { ...CalendarRow, type: RecordingRow } };
});

it('re-renders only the flashed row', async () => {
  await renderApp();
  await openTab('Calendar');
  await screen.findByRole('button', { name: /^Thu, Jun 26/ });
  mockRenderedDates.length = 0;

  await pickValue('Date', '2025-06-26');

  expect(mockRenderedDates).toEqual(['2025-06-26']);
});
