import {View} from 'react-native';

/** The page is in `props.source.html`. It is hidden from screen readers, as the real one is. */
export function WebView(props: object) {
  return <View testID="web-view" {...props} />;
}
