import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {createRef} from 'react';
import {Text} from 'react-native';
import {BarChart} from '@/device/BarChart';
import {type CameraHandle, CameraView} from '@/device/CameraView';
import {DateInput} from '@/device/DateInput';
import {pickFromGallery} from '@/device/gallery';
import {dropPhoto, keepPhoto, photoPart} from '@/device/photoFiles';
import {PhotoPager} from '@/device/PhotoPager';
import {boundShift, indexAfterSwipe} from '@/device/photos/zoomRules';
import {phone, writeTemporary} from '../support/hardware';

test('a shot moves out of the cache, and is gone once dropped', async () => {
  const camera = createRef<CameraHandle>();
  render(<CameraView ref={camera} active torch={false} onState={() => {}} />);
  await act(async () => {});
  await keepPhoto('one', await camera.current!.capture());
  expect(await photoPart('one')).toMatchObject({uri: 'file:///documents/photos/one.jpg'});

  await dropPhoto('one');
  await dropPhoto('one');
  expect(await photoPart('one')).toBeNull();
});

test.each([
  [{}, 'not a photo'],
  [{size: 26 * 2 ** 20}, 'over 25 MB'],
  [{width: 12_000, height: 9000}, 'over 100 megapixels'],
])('a file with %o is refused as %s', async (facts, cause) => {
  const uri = `file://${writeTemporary(Buffer.from('words'))}`;
  await expect(keepPhoto('bad', {uri, ...facts})).rejects.toThrow(cause);
  expect(await photoPart('bad')).toBeNull();
});

test('the gallery tells a cancel from a refusal', async () => {
  expect(await pickFromGallery(5)).toEqual([]);
  phone.gallery = 'denied';
  expect(await pickFromGallery(5)).toBe('denied');
});

test('the chart page carries echarts, and a name cannot break out of its script', () => {
  const bars = [{label: '</script><b>', value: 1, valueText: '1'}];
  render(<BarChart bars={bars} label="Costs" height={100} />);
  const {html} = screen.getByTestId('web-view', {includeHiddenElements: true}).props.source;
  expect(html.match(/<\/script>/g)).toHaveLength(2);
  expect(html).toContain('_echarts_instance_');
  expect(html).not.toMatch(/<script src/);
});

test('the date input reports the date that is picked', () => {
  const onChange = jest.fn();
  const picked = new Date(2027, 2, 5, 8, 30);
  render(
    <DateInput
      label="Due"
      mode="datetime"
      value={new Date(2027, 2, 1)}
      onChange={onChange}
      onNoDate={() => {}}
    />,
  );
  fireEvent.press(screen.getByRole('button', {name: 'Due'}));
  fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, picked);
  expect(onChange.mock.calls).toEqual([[picked]]);
});

test('the pager shows its photo, and a swipe or drag stops at the ends', () => {
  render(<PhotoPager count={3} index={1} onIndex={() => {}} renderPhoto={n => <Text>{n}</Text>} />);
  expect(screen.getByText('1')).toBeOnTheScreen();
  expect([-200, -10, 200].map(dragged => indexAfterSwipe(2, 3, dragged))).toEqual([2, 2, 1]);
  expect(boundShift(900, 400, 2)).toBe(200);
});
