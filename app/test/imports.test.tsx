import {screen} from '@testing-library/react-native';
import {openApp, press, serverForTests} from './support/openApp';

const {newPlant} = serverForTests();

test('the phone app sends a manager to the web app to import', async () => {
  const {manager} = await newPlant();
  await openApp(manager, 'parts');
  await press('Import them from a spreadsheet');
  expect(await screen.findByText(`${manager.url}/app/import`, {exact: false})).toBeTruthy();
});
