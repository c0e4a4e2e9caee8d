import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { buildAppointment } from './builders';
import { openTab, renderApp } from './renderApp';

const LIST_WIDTH = 390;
const LIST_HEIGHT = 580;

export function buildSavedDate(overrides = {}) {
  const { id, pregnancyId, createdAt, updatedAt } = buildAppointment();
  return {
    id,
    pregnancyId,
    date: '2025-08-29',
    title: 'Last day at work',
    createdAt,
    updatedAt,
    ...overrides,
  };
}

export async function renderCalendar(options) {
  const services = await renderApp(options);
  await openTab('Calendar');
  return services;
}

/** Reports a scroll position as the native list would, after which the list renders the rows there. */
export function scrollCalendarTo(offset) {
  const list = screen.getByTestId('calendar-list');
  const layout = { width: LIST_WIDTH, height: LIST_HEIGHT };
  fireEvent(list, 'layout', { nativeEvent: { layout } });
  const { data, getItemLayout } = screen.UNSAFE_getByType(FlatList).props;
  const { offset: endOffset } = getItemLayout(data, data.length);
  const contentSize = { width: LIST_WIDTH, height: endOffset + getItemLayout(data, 0).offset };
  fireEvent(list, 'contentSizeChange', contentSize.width, contentSize.height);
  fireEvent.scroll(list, {
    nativeEvent: { contentOffset: { x: 0, y: offset }, contentSize, layoutMeasurement: layout },
  });
}

/** Applies the list's last scroll command, and returns the date of the row at the center of the viewport. */
export function getCenteredDate() {
  const list = screen.UNSAFE_getByType(FlatList);
  const [{ y: offset }] = list.instance.getNativeScrollRef().scrollTo.mock.lastCall;
  scrollCalendarTo(offset);
  const { data, getItemLayout } = list.props;
  const centerItem = data.find((_item, index) => {
    const layout = getItemLayout(data, index);
    return layout.offset + layout.length / 2 === offset + LIST_HEIGHT / 2;
  });
  return centerItem?.key;
}
