import {configure} from '@testing-library/react-native';
import {clearOfMidnight} from '../../../testing/midnight';
import {resetPhone} from './hardware';
import './wire';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 30_000});

// In development React notes a stack for each element that it makes, and Jest asks for 100 frames.
Error.stackTraceLimit = 10;
// It also times each component, and the preset's mock of this clock would record every call.
performance.now = Date.now;

beforeEach(clearOfMidnight);

beforeEach(() => {
  resetPhone();
  // A real server pushes changes at any moment, so no test could wrap them all in `act`.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});
