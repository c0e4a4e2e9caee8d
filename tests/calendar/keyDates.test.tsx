import { screen } from '@testing-library/react-native';
import { buildAppointment, buildPregnancy } from '@/tests/support/builders';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { buildSavedDate, getCenteredDate, renderCalendar } from '@/tests/support/calendar';
import {
  createSeededServices,
  launchApp,
  openTab,
  pickValue,
  pressButton,
  readStoredRecords,
  typeText,
} from '@/tests/support/renderApp';

async function openKeyDates(records, today) {
  const services = await renderCalendar({ records: buildRecordSet(records), today });
  await pressButton('Key dates');
  return services;
}

async function saveAndReadRecords(services, headingName) {
  await pressButton('Save');
  await screen.findByRole('heading', { name: headingName });
  return readStoredRecords(services);
}

describe('the timeline', () => {
  it('lists trimesters, windows, term, flying, appointments and saved dates', async () => {
    await openKeyDates({
      appointments: [buildAppointment({ date: '2025-06-27', location: 'Room 2' })],
      savedDates: [buildSavedDate()],
    });

    for (const name of [
      '2nd trimester, Apr 11 – Jul 17',
      'Anatomy scan window, Fri, May 9, 18 weeks 0 days, Until Jun 12',
      'Glucose test window, Fri, Jun 20, 24 weeks 0 days, Now, Until Jul 24',
      'Midwife, Fri, Jun 27, 25 weeks 0 days, In 2 days · Room 2',
      /^Flying, Fri, Jul 18/,
      'Last day at work, Fri, Aug 29, 34 weeks 0 days, Your date · in 65 days',
      'Early term, Fri, Sep 19, 37 weeks 0 days, In 86 days',
    ]) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('starts at the current trimester', async () => {
    await openKeyDates();

    await screen.findByRole('heading', { name: '2nd trimester' });
    expect(screen.queryByText('1st trimester')).toBeNull();
  });

  it('shows the earlier dates on request', async () => {
    await openKeyDates();

    await pressButton('Show earlier dates');

    expect(await screen.findByRole('heading', { name: '1st trimester' })).toBeOnTheScreen();
  });

  it('centers the Calendar row of a pressed date', async () => {
    await openKeyDates();

    await pressButton(/^Early term/);

    await screen.findByRole('heading', { name: 'Calendar' });
    expect(getCenteredDate()).toBe('2025-09-19');
  });

  it('shows the result for a pressed date outside the Calendar', async () => {
    await openKeyDates({ appointments: [buildAppointment({ date: '2025-11-21' })] }, '2025-10-01');

    await pressButton(/^Midwife/);

    expect(await screen.findByText('This date is outside the calendar.')).toBeOnTheScreen();
  });

  it('adds the two leave dates in the UK', async () => {
    const records = buildRecordSet({ pregnancy: buildPregnancy({ dueDate: '2012-12-09' }) });
    const services = await createSeededServices({ today: '2012-08-20', records });
    services.locale.getRegionCode = () => 'GB';
    await launchApp(services);
    await openTab('Calendar');

    await pressButton('Key dates');

    for (const name of [
      /^Last day to tell your employer, Sat, Sep 1, .*UK maternity leave$/,
      /^Earliest start of leave, Sun, Sep 23, .*UK maternity leave$/,
    ]) {
      expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
    }
  });

  it('shows no stored title after a loss', async () => {
    await openKeyDates({
      pregnancy: buildPregnancy({ outcome: 'ended', endDate: '2025-06-24' }),
      appointments: [buildAppointment({ title: 'Maternity tour', location: 'Maternity ward' })],
      savedDates: [buildSavedDate({ title: 'Baby shower' })],
    });

    await screen.findByRole('button', { name: 'Your date, Fri, Aug 29' });
    expect(screen.queryByText(/Maternity|Baby|trimester/)).toBeNull();
  });
});

describe('a saved date', () => {
  it('is stored from a jump result, and not as an appointment', async () => {
    const services = await renderCalendar();
    await pressButton('From due');

    await pressButton('Save this date');
    await typeText('Name', ' Last day at work ');

    expect(await saveAndReadRecords(services, 'Calendar')).toMatchObject({
      savedDates: [{ date: '2025-09-12', title: 'Last day at work' }],
      appointments: [],
    });
  });

  it('can lie outside the range of the date picker', async () => {
    const services = await renderCalendar();
    await pickValue('Date', '2028-01-01');

    await pressButton('Save this date');
    await pressButton('Trip');

    expect((await saveAndReadRecords(services, 'Calendar')).savedDates).toMatchObject([
      { date: '2028-01-01' },
    ]);
  });

  it('opens from the result of a jump to its date', async () => {
    await renderCalendar({ records: buildRecordSet({ savedDates: [buildSavedDate()] }) });
    await pickValue('Date', '2025-08-29');

    await pressButton('Saved');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Last day at work');
  });

  it('needs a name', async () => {
    await openKeyDates();
    await pressButton('Add a date');
    await pickValue(/^Date/, '2025-08-29');

    await pressButton('Save');

    expect(await screen.findByText('Give this date a name.')).toBeOnTheScreen();
  });

  it('is renamed from the timeline', async () => {
    const savedDate = buildSavedDate();
    const services = await openKeyDates({ savedDates: [savedDate] });

    await pressButton('Edit Last day at work');
    await typeText('Name', 'Handover');

    expect((await saveAndReadRecords(services, 'Key dates')).savedDates).toMatchObject([
      { id: savedDate.id, title: 'Handover' },
    ]);
  });

  it('returns after Delete and Undo', async () => {
    await openKeyDates({ savedDates: [buildSavedDate()] });
    await pressButton('Edit Last day at work');
    await pressButton('Delete date');
    await screen.findByRole('heading', { name: 'Key dates' });

    await pressButton('Undo');

    expect(await screen.findByRole('button', { name: /^Last day at work/ })).toBeOnTheScreen();
  });
});
