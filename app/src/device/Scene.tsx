import {createContext, type ReactElement, type ReactNode, use} from 'react';
import {Platform, StyleSheet, View} from 'react-native';

/** Whether the screen around a component is covered by another. */
export const Offstage = createContext(false);

/** One of several screens in the same place. Hidden, it keeps its size, so a list keeps its place. */
export function Scene({shown, children}: {shown: boolean; children: ReactNode}): ReactElement {
  const offstage = use(Offstage) || !shown;
  return (
    <View aria-hidden={!shown} style={shown ? styles.shown : styles.hidden}>
      <Offstage value={offstage}>{children}</Offstage>
    </View>
  );
}

const styles = StyleSheet.create({
  shown: {flex: 1},
  hidden: {
    ...StyleSheet.absoluteFill,
    opacity: 0,
    pointerEvents: 'none',
    // This also keeps the keyboard's focus out of it.
    ...(Platform.OS === 'web' && {visibility: 'hidden'}),
  },
});
