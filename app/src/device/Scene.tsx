import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
} from 'react';
import {Platform, StyleSheet, View} from 'react-native';
import {usePainted} from '@/device/usePainted';

/** Whether the screen around a component is covered by another. */
const Offstage = createContext(false);

/** One of several screens in the same place. Hidden, it keeps its size, so a list keeps its place. */
export function Scene({shown, children}: {shown: boolean; children: ReactNode}): ReactElement {
  const offstage = use(Offstage) || !shown;
  // What a link opens beneath its screen waits until that has been painted.
  const drawn = usePainted() || shown;
  return (
    <View aria-hidden={!shown} style={shown ? styles.shown : styles.hidden}>
      <Offstage value={offstage}>{drawn && children}</Offstage>
    </View>
  );
}

/** Whether a modal's screen is in front. The browser's Back can take it away, which closes the modal. */
export function useOnstage(onClose: () => void): boolean {
  const offstage = use(Offstage);
  const close = useEffectEvent(onClose);
  useEffect(() => (offstage ? close() : undefined), [offstage]);
  return !offstage;
}

/**
 * Either keeps the keyboard's focus out. The first also spares a browser that has it from styling
 * and laying out what is covered.
 */
const unseenOnWeb = (): object =>
  (globalThis as {CSS?: {supports(rule: string): boolean}}).CSS?.supports(
    'content-visibility: hidden',
  )
    ? {contentVisibility: 'hidden'}
    : {visibility: 'hidden'};

const styles = StyleSheet.create({
  shown: {flex: 1},
  hidden: {
    ...StyleSheet.absoluteFill,
    opacity: 0,
    pointerEvents: 'none',
    ...(Platform.OS === 'web' && unseenOnWeb()),
  },
});
