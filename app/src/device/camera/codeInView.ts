import {Dimensions, Platform} from 'react-native';
import type {Code} from 'react-native-vision-camera';
import {type Size, visiblePart} from './visiblePart';

const turned = ({width, height}: Size): Size => ({width: height, height: width});

/**
 * Whether the middle of a code lies in what the preview shows. The sensor lies on its side in an
 * upright device. Android places a code in the picture as it is shown, and iOS as the sensor has it.
 */
export function isInView({frame}: Code, sensor: Size, view: Size): boolean {
  if (!frame) {
    return true;
  }
  const screen = Dimensions.get('screen');
  const turn = screen.height > screen.width ? turned : (size: Size) => size;
  const shown =
    Platform.OS === 'ios' ? visiblePart(sensor, turn(view)) : visiblePart(turn(sensor), view);
  const x = frame.x + frame.width / 2 - shown.x;
  const y = frame.y + frame.height / 2 - shown.y;
  return x >= 0 && x <= shown.width && y >= 0 && y <= shown.height;
}
