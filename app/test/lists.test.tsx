import {act, render, screen} from '@testing-library/react-native';
import {Text} from 'react-native';
import {PagedList} from '@/components/ui/PagedList';

const listOf = (count: number) => (
  <PagedList
    items={Array.from({length: count}, (_, place) => ({id: `Row ${place}`}))}
    card={({id}) => <Text>{id}</Text>}
    empty={<Text>Nothing</Text>}
  />
);

test('a list that has shrunk ignores the late measurement of a row that is gone', async () => {
  render(listOf(6));
  let cell = await screen.findByText('Row 5');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const {onLayout} = cell.props;
  screen.rerender(listOf(1));
  act(() => onLayout({nativeEvent: {layout: {x: 0, y: 0, width: 300, height: 80}}}));
  expect(screen.getAllByText(/Row/)).toHaveLength(1);
});
