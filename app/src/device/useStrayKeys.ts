import type {RefObject} from 'react';
import type {TextInput} from 'react-native';

/** A phone tells an app nothing of keys that are pressed outside a field. */
export function useStrayKeys(_field: RefObject<TextInput | null>, _enabled: boolean): void {}
