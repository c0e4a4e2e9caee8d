import { screen, waitFor } from '@testing-library/react-native';
import { CLINIC_CONTACT_QUERY } from '@/src/shared/clinicContact/useClinicContact';
import { buildRecordSet } from '@/tests/support/buildRecordSet';
import { createSeededServices, launchApp, pressButton, renderApp, typeText } from '@/tests/support/renderApp';
import { buildClinicContact, openRoute } from '@/tests/support/tools';

async function openScreen(name, clinicContacts = []) {
  const services = await renderApp({ records: buildRecordSet({ clinicContacts }) });
  await openRoute(name);
  return services;
}

it('says whom to call when no number is stored', async () => {
  await openScreen('WhenToCall');

  expect(await screen.findByText(/on the number in your notes.*call emergency services/)).toBeOnTheScreen();
});

it('stores a number and dials it with one tap', async () => {
  const { dialer } = await openScreen('WhenToCall');
  await pressButton('Add your clinic’s number');
  await typeText('Phone number', '+44 (0)20 7946 0958');
  await pressButton('Save');

  await pressButton('Call now');

  expect(dialer.dialedNumbers).toEqual(['+442079460958']);
});

it('refuses text that is no phone number', async () => {
  await openScreen('ClinicContact');

  await typeText('Phone number', 'ask Ann');
  await pressButton('Save');

  expect(await screen.findByText('Enter one phone number, in digits.')).toBeOnTheScreen();
});

it('shows the number on a device that cannot call', async () => {
  const { dialer } = await openScreen('WhenToCall', [buildClinicContact()]);
  dialer.canCall = false;

  await pressButton('Call now');

  expect(await screen.findByText(/Dial \(202\) 555-0143 on a phone/)).toBeOnTheScreen();
});

it.each(['Contractions', 'Movements', 'HospitalBag'])('dials from the header of %s', async (name) => {
  const { dialer } = await openScreen(name, [buildClinicContact()]);

  await pressButton('Call');

  await waitFor(() => expect(dialer.dialedNumbers).toEqual(['2025550143']));
});

it('dials after a tap that comes before the number is read', async () => {
  const services = await createSeededServices({
    records: buildRecordSet({ clinicContacts: [buildClinicContact()] }),
  });
  const { storage, queryClient } = await launchApp(services);
  let unblockStorage;
  void storage.runOperation(() => new Promise((resolve) => (unblockStorage = resolve)));
  queryClient.removeQueries({ queryKey: CLINIC_CONTACT_QUERY.queryKey });
  await openRoute('HospitalBag');

  await pressButton('Call');
  unblockStorage();

  await waitFor(() => expect(services.dialer.dialedNumbers).toEqual(['2025550143']));
});

it('opens When to call from the header when no number is stored', async () => {
  await openScreen('Contractions');

  await pressButton('Call');

  expect(await screen.findByText('No number saved yet')).toBeOnTheScreen();
});
