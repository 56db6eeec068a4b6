import {View} from 'react-native';

/** Choose with `fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date)`. */
export default function DatePicker(props: object) {
  return <View testID="date-picker" {...props} />;
}
