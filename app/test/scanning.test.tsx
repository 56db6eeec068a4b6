import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, Linking, Platform, Vibration} from 'react-native';
import type {TestPlant} from '../../testing/harness';
import {
  fill,
  followLink,
  openApp,
  phone,
  press,
  serverForTests,
  setOnline,
  showCodes,
} from './support/openApp';

const {newPlant} = serverForTests();
const vibrate = jest.spyOn(Vibration, 'vibrate');
let plant: TestPlant;

beforeEach(async () => {
  vibrate.mockClear();
  plant = await newPlant();
});

const assetIsOpen = async (name: string) => {
  await screen.findByRole('button', {name: 'Report a problem'});
  expect(screen.getAllByText(name).length).toBeGreaterThan(0);
};

async function openVerify() {
  const {id} = await plant.orderIn('assigned');
  await openApp(plant.technician, `scan?use=verify&orderId=${id}`);
  await screen.findByText(/Scan the tag on Press 3/);
  return () => plant.manager.get(`/workorders/${id}`);
}

describe('finding a machine', () => {
  test('Acceptance check 1: scanning the QR of Press 3 opens its detail', async () => {
    await openApp(plant.manager, 'scan');
    await showCodes(['P3-001'], {frames: 30});
    await assetIsOpen('Press 3');
    expect(vibrate).toHaveBeenCalledTimes(1);
    expect(phone.camera.running).toBeUndefined();
  });

  test('Acceptance check 2: an unknown tag offers a search, and raises nothing', async () => {
    jest.mocked(Linking.openURL).mockClear();
    await openApp(plant.requester, 'scan');
    await showCodes(['https://example.com/menu'], {frames: 30});
    await screen.findByText('Unknown tag');
    await press('Search by name');
    await press(/Press 4/);
    await assetIsOpen('Press 4');
    expect(Linking.openURL).not.toHaveBeenCalled();
    expect(await plant.manager.all('/workorders')).toEqual([]);
  });

  test('a bar code needs two frames, and a UPC-A matches in its EAN form', async () => {
    await plant.manager.post('/assets', {name: 'Lathe', tag: '036000291452', location: 'Hall B'});
    await openApp(plant.requester, 'scan');
    await showCodes(['0036000291452\r\n'], {type: 'ean-13'});
    expect(vibrate).not.toHaveBeenCalled();
    await showCodes(['0036000291452\r\n'], {type: 'ean-13', frames: 2});
    await assetIsOpen('Lathe');
  });

  test('with two machines in view the person chooses', async () => {
    await openApp(plant.requester, 'scan');
    await showCodes(['P3-001', 'P3-002']);
    await press('Press 4 (P3-002)');
    await assetIsOpen('Press 4');
  });

  test('a tag that could not be checked is not called unknown', async () => {
    await openApp(plant.requester, 'scan');
    setOnline(false);
    await plant.manager.post('/assets', {name: 'New mill', tag: 'M-9', location: 'Hall B'});
    await showCodes(['M-9']);
    await screen.findByText('Couldn’t check');
    expect(screen.queryByText('Unknown tag')).toBeNull();
    setOnline(true);
    await press('Try again');
    await assetIsOpen('New mill');
  });

  test('an archived machine takes no request, and another fills the form', async () => {
    await plant.raise();
    await plant.manager.delete(`/assets/${plant.press.id}`);
    await openApp(plant.requester, 'scan?use=request');
    await showCodes(['P3-001']);
    await screen.findByText('Press 3 is archived');
    await showCodes(['P3-002']);
    await screen.findByLabelText('Title');
    await screen.findByText(/Press 4/);
  });

  test('a sticker becomes a new asset’s tag, unless another asset has it', async () => {
    await openApp(plant.manager, 'assets');
    await screen.findByText('Press 3');
    await followLink('asset-form');
    await fill('Name', 'Mill 1');
    await press(/^Scan/);
    await showCodes(['p3-001']);
    await screen.findByText('Already in use');
    await showCodes(['SN 0042']);
    await screen.findByDisplayValue('SN 0042');
    expect(screen.getByDisplayValue('Mill 1')).toBeOnTheScreen();
  });
});

describe('verifying', () => {
  test('Acceptance check 7: P3-002 on a job for P3-001 is one mismatch, and records nothing', async () => {
    const stored = await openVerify();
    await showCodes(['P3-002'], {frames: 30});
    await screen.findByText('That tag is on Press 4 (P3-002) in Hall A.');
    expect(screen.getAllByText('This is not asset Press 3 (P3-001)')).toHaveLength(1);
    expect(vibrate).toHaveBeenCalledTimes(1);
    expect((await stored()).assetVerifiedAt).toBeNull();
  });

  test('with both tags in view for 30 frames it verifies once', async () => {
    const stored = await openVerify();
    await showCodes(['P3-002', 'P3-001'], {frames: 30});
    await screen.findByText('This is Press 3 (P3-001).');
    await waitFor(async () => expect((await stored()).assetVerifiedMethod).toBe('scanned'));
    const kinds = (await stored()).activity.map((entry: any) => entry.detail.kind);
    expect(kinds.filter((kind: string) => kind === 'verified')).toHaveLength(1);
  });

  test('a tag typed offline verifies and starts, and reaches the server later', async () => {
    const {id} = await plant.orderIn('assigned');
    await openApp(plant.technician, `scan?use=verify&then=start&orderId=${id}`);
    await fill('Tag', ' p3-001 ');
    setOnline(false);
    await press('Verify');
    await screen.findByText('Verified and started');
    expect((await plant.manager.get(`/workorders/${id}`)).status).toBe('assigned');
    setOnline(true);
    await waitFor(async () =>
      expect(await plant.manager.get(`/workorders/${id}`)).toMatchObject({
        status: 'in_progress',
        assetVerifiedMethod: 'typed',
        assetVerifiedById: plant.technician.id,
      }),
    );
  });

  test('from a mismatch, the job moves to the machine that was scanned', async () => {
    const stored = await openVerify();
    await showCodes(['P3-002']);
    await press('Move the job to this machine');
    await press('Move and verify');
    await screen.findByText('This is Press 4 (P3-002).');
    await waitFor(async () =>
      expect(await stored()).toMatchObject({
        assetId: plant.otherPress.id,
        assetVerifiedMethod: 'scanned',
      }),
    );
  });

  test('where the scan is required, a typed tag needs a reason', async () => {
    await plant.configure({requireScan: true});
    const stored = await openVerify();
    await fill('Tag', 'P3-001');
    await press('Verify');
    await press('Label missing');
    await screen.findByText('Tag typed for Press 3 (P3-001).');
    await waitFor(async () =>
      expect(await stored()).toMatchObject({
        assetVerifiedMethod: 'typed',
        assetVerifiedReason: 'Label missing',
      }),
    );
  });

  test.each([
    [10, 'scanned'],
    [120, 'typed'],
  ])('keys that come every %i ms count as %s', async (gap, method) => {
    const stored = await openVerify();
    const field = screen.getByLabelText('Tag');
    const clock = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());
    let text = '';
    for (const key of ']Q1P3-001') {
      text += key;
      fireEvent(field, 'change', {nativeEvent: {text}});
      fireEvent.changeText(field, text);
      clock.mockReturnValue(Date.now() + gap);
    }
    fireEvent(field, 'submitEditing');
    clock.mockRestore();
    await waitFor(async () => expect((await stored()).assetVerifiedMethod).toBe(method));
  });

  test('a closed order has nothing to verify', async () => {
    const {id} = await plant.orderIn('closed');
    await openApp(plant.technician, `scan?use=verify&orderId=${id}`);
    await screen.findByText('Nothing to verify');
    expect(phone.camera.running).toBeUndefined();
  });
});

describe('the camera', () => {
  test.each([
    [{allowed: false}, 'Camera access is off'],
    [{fitted: false}, 'No camera found'],
    [{sendsFrames: false}, 'The camera sends no picture'],
  ])('with %o it says “%s”, and the tag field works', async (fault, explanation) => {
    Object.assign(phone.camera, fault);
    await openApp(plant.requester, 'scan');
    await screen.findByText(explanation);
    await fill('Tag', 'p3-001');
    await press('Find');
    await assetIsOpen('Press 3');
  });

  test.each([
    ['ios', {x: 200, y: 500}, {x: 1300, y: 200}],
    ['android', {x: 500, y: 200}, {x: 200, y: 1300}],
  ] as const)(
    'on %s, only a label that the viewfinder shows is read',
    async (os, cropped, shown) => {
      await openApp(plant.requester, 'scan');
      await showCodes([]);
      const size = {width: 100, height: 100};
      await act(async () => {
        const platform = jest.replaceProperty(Platform, 'OS', os);
        phone.camera.running?.deliver([
          {type: 'qr', value: 'P3-001', frame: {...cropped, ...size}},
          {type: 'qr', value: 'P3-002', frame: {...shown, ...size}},
        ]);
        platform.restore();
      });
      await assetIsOpen('Press 4');
    },
  );

  test('when refused it leads to the settings', async () => {
    phone.camera.allowed = false;
    await openApp(plant.requester, 'scan');
    await press('Open Settings');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  test('it has a torch, starts on the main lens, and is released in the background', async () => {
    await openApp(plant.requester, 'scan');
    await press('Torch', 'switch');
    expect(phone.camera.running).toMatchObject({torch: true, zoom: 2});

    const turn = (state: 'background' | 'active') =>
      act(async () => {
        AppState.currentState = state;
        jest.mocked(AppState.addEventListener).mock.calls.forEach(call => call[1](state));
      });
    await turn('background');
    expect(phone.camera.running).toBeUndefined();
    await turn('active');
    expect(phone.camera.running).toBeDefined();
  });
});

test('Print tag shows the QR with the name and tag', async () => {
  await openApp(plant.manager, `labels?assetId=${plant.press.id}`);
  await screen.findByRole('img', {name: 'QR code for P3-001'});
  expect(screen.getByText('Press 3')).toBeOnTheScreen();
  expect(screen.getByText('P3-001')).toBeOnTheScreen();
});
