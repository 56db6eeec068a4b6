import {fireEvent, screen} from '@testing-library/react-native';
import {openApp, serverForTests} from './support/openApp';

const {newPlant, server} = serverForTests();

test('a list whose end is reached during a refresh still gets its next page', async () => {
  const plant = await newPlant();
  await Promise.all(Array.from({length: 52}, () => plant.raise()));
  await openApp(plant.requester, 'orders');
  await screen.findByText(/^50\+ orders/);
  const [card] = screen.getAllByTestId('order-card');

  process.kill(server().pid(), 'SIGSTOP');
  try {
    await fireEvent(card, 'refresh');
    await fireEvent(card, 'endReached');
  } finally {
    process.kill(server().pid(), 'SIGCONT');
  }
  expect(await screen.findByText(/^52 orders/)).toBeOnTheScreen();
});
