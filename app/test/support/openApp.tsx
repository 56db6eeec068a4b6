import {act, fireEvent, render, screen, userEvent, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import type {CodeType} from 'react-native-vision-camera';
import {
  createPlant,
  type RunningServer,
  startServer,
  type TestPerson,
} from '../../../testing/harness';
import {hideAllToasts} from '@/components/ui/toasts';
import {writeSecret} from '@/device/secureStore';
import {writeAddress} from '@/device/serverAddress';
import {MaintenanceApp} from '@/MaintenanceApp';
import {phone} from './hardware';

export {phone, setOnline} from './hardware';
export {plainPhoto} from './pictures';

// The app listens for links from the moment it is imported.
const linkListeners = jest.mocked(Linking.addEventListener).mock.calls.map(call => call[1]);

afterEach(hideAllToasts);

let server: RunningServer;
beforeAll(async () => {
  server = await startServer();
});
afterAll(() => server.stop());

/** One real server, and a new plant on it for each test. */
export const serverForTests = () => ({server: () => server, newPlant: () => createPlant(server)});

/** As when a link is tapped. `path` is the web app's, such as `orders/ID`. */
export const followLink = (path: string) =>
  act(async () => linkListeners.forEach(hear => hear({url: `machinemaintenance://${path}`})));

/** Starts the app with whatever the phone holds. Called again, it is a restart. */
export async function launchApp() {
  if (!screen.isDetached) {
    screen.unmount();
  }
  render(<MaintenanceApp />);
  await act(async () => {});
}

/** The whole app, signed in as `person`, at Home or at `path`. */
export async function openApp(person: TestPerson, path = '') {
  await writeAddress(person.url);
  await writeSecret(JSON.stringify({address: person.url, token: person.token, userId: person.id}));
  await launchApp();
  await screen.findByRole('button', {name: 'New request'});
  if (path) {
    await followLink(path);
  }
}

const user = userEvent.setup();

export const press = async (name: string | RegExp, role = 'button') =>
  user.press(await screen.findByRole(role, {name, disabled: false}));

/** Replaces a field's text. */
export const fill = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Unfolds a picker's wheel and turns it to a value. */
export async function pick(label: string, value: string) {
  await press(new RegExp(`^${label}:`));
  fireEvent(await screen.findByLabelText(label), 'valueChange', value);
}

/** Holds codes in front of the camera for some frames, or until the app releases it. */
export async function showCodes(texts: string[], {frames = 1, type = 'qr' as CodeType} = {}) {
  await waitFor(() => expect(phone.camera.running).toBeDefined());
  await act(async () => {
    for (let frame = 0; frame < frames; frame++) {
      phone.camera.running?.deliver(texts.map(value => ({type, value})));
    }
  });
}
