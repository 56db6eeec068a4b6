import {act, screen, waitFor, within} from '@testing-library/react-native';
import {Linking} from 'react-native';
import {tones} from '@/theme/tokens';
import {
  fill,
  followLink,
  openApp,
  phone,
  plainPhoto,
  press,
  serverForTests,
  setOnline,
  showCodes,
} from './support/openApp';

const {newPlant} = serverForTests();

async function plantWith(settings: object) {
  const plant = await newPlant();
  await plant.configure({techniciansTakeWork: true, ...settings});
  return plant;
}

const becomes = (plant, path: string, fields: object) =>
  waitFor(async () => expect(await plant.manager.get(path)).toMatchObject(fields));

const receiptReads = (title: string, tone: keyof typeof tones) =>
  waitFor(() =>
    expect(within(screen.getByTestId('receipt')).getByText(title)).toHaveStyle({
      color: tones[tone].text,
    }),
  );

async function beginRequest(plant, title: string) {
  await followLink(`request?assetId=${plant.press.id}`);
  await screen.findByRole('button', {name: /^Machine: Press 3/});
  await fill('Title', title);
}

test('the receipt follows a call step by step, and is green only once it is answered', async () => {
  const plant = await plantWith({phone: '+49 (0) 30 555-0100'});
  await openApp(plant.requester);
  await beginRequest(plant, 'Filler stopped');
  expect(screen.queryByRole('switch', {name: 'I’ll do it myself'})).toBeNull();
  await press('Machine is down', 'switch');
  await act(async () => setOnline(false));
  await press('Submit request');
  await receiptReads('Not sent yet', 'amber');

  await act(async () => setOnline(true));
  await receiptReads('Sent. No one has seen it yet', 'amber');
  await press('Call +49 (0) 30 555-0100');
  expect(Linking.openURL).toHaveBeenLastCalledWith('tel:+49305550100');

  const path = `/workorders/${(await plant.manager.get('/workorders')).items[0].id}`;
  await plant.technician.post(`${path}/seen`, {});
  await receiptReads('Seen by Sample Technician 1', 'amber');
  await plant.technician.post(`${path}/take`, {});
  await receiptReads('Sample Technician 1 is on the way', 'green');
  expect(screen.queryByRole('button', {name: /^Call/})).toBeNull();
  await plant.technician.post(`${path}/status`, {to: 'in_progress'});
  await receiptReads('Sample Technician 1 is at the machine', 'green');
  await plant.technician.post(`${path}/handover`, {note: 'The motor is out.'});
  await receiptReads('Handed over. No one has taken it yet', 'amber');
  await (await plant.addPerson('technician')).post(`${path}/take`, {});
  await receiptReads('Sample Technician 2 is on the way', 'green');
});

test('a technician sees a call, takes it, and hands it over with a warning on the machine', async () => {
  const plant = await plantWith({});
  const {id} = await plant.raise({machineDown: true});
  const path = `/workorders/${id}`;
  await openApp(plant.technician, `orders/${id}`);
  await becomes(plant, path, {seenById: plant.technician.id, answeredAt: null});
  await press('Take this job');
  await becomes(plant, path, {status: 'assigned', answeredById: plant.technician.id});
  await press('Start');
  await press('Skip and start');

  await press('Hand over');
  await fill('What should the next person know?', 'The new motor is on the bench.');
  await press('Put a warning on the machine', 'switch');
  await fill('Warning', 'The guards are off.');
  await press('Hand it over');
  await screen.findByText(/^Handed over by Sample Technician 1/);
  await becomes(plant, path, {handedOver: true, holdNote: 'The new motor is on the bench.'});
  await becomes(plant, `/assets/${plant.press.id}`, {warning: {text: 'The guards are off.'}});
});

test('the next shift takes a handed-over job, and clears the warning with Resolve', async () => {
  const plant = await plantWith({});
  await plant.orderIn('closed', {title: 'Last month’s leak'});
  const {id} = await plant.orderIn('on_hold');
  const path = `/workorders/${id}`;
  await plant.technician.post(`${path}/handover`, {note: 'The parts have come.'});
  await plant.technician.post(`/assets/${plant.press.id}/warning`, {text: 'The guards are off.'});
  const next = await plant.addPerson('technician');
  await openApp(next, `orders/${id}`);
  for (const words of [
    /^On hold since/,
    /^Handed over by/,
    /The guards are off/,
    /Last month’s leak/,
  ]) {
    await screen.findByText(words);
  }
  await press('Take this job');
  await becomes(plant, path, {status: 'on_hold', assigneeIds: [next.id]});
  await press('Resume');
  await press('Resolve');
  await fill('Resolution note', 'Fitted the new motor.');
  await fill('Minutes worked', '30');
  await press('Clear the machine’s warning', 'switch');
  await press('Resolve');
  await becomes(plant, path, {status: 'resolved'});
  await becomes(plant, `/assets/${plant.press.id}`, {warning: null});
});

test('“I’ll do it myself” is at work at once, also offline, and can add an after photo', async () => {
  const plant = await plantWith({});
  await openApp(plant.technician);
  await beginRequest(plant, 'Loose guard');
  await act(async () => setOnline(false));
  await press('I’ll do it myself', 'switch');
  await press('Submit and start');
  await screen.findByRole('button', {name: 'Start timer'});
  phone.gallery = [await plainPhoto()];
  await press('Add photo');
  await press('Gallery');
  await screen.findByRole('button', {name: 'View photo 1'});
  await act(async () => setOnline(true));
  await becomes(plant, '/workorders?full=true', {
    items: [
      {status: 'in_progress', assigneeIds: [plant.technician.id], attachments: [{kind: 'after'}]},
    ],
  });
});

test('where a scan is required, “I’ll do it myself” leads to it', async () => {
  const plant = await plantWith({requireScan: true});
  await openApp(plant.technician);
  await beginRequest(plant, 'Loose guard');
  await press('I’ll do it myself', 'switch');
  await press('Submit and start');
  await becomes(plant, '/workorders?full=true', {items: [{status: 'assigned'}]});
  await showCodes(['P3-001']);
  await becomes(plant, '/workorders?full=true', {
    items: [{status: 'in_progress', assetVerifiedMethod: 'scanned'}],
  });
});

test('a machine that was scanned for the request is not scanned again', async () => {
  const plant = await plantWith({requireScan: true});
  await openApp(plant.technician, 'request');
  await fill('Title', 'Loose guard');
  await press('Scan');
  await showCodes(['P3-001']);
  await screen.findByRole('button', {name: /^Machine: Press 3/});
  await press('I’ll do it myself', 'switch');
  await press('Submit and start');
  await becomes(plant, '/workorders?full=true', {
    items: [{status: 'in_progress', assetVerifiedMethod: 'scanned'}],
  });
});
