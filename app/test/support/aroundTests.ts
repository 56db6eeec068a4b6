import {configure} from '@testing-library/react-native';
import {resetPhone} from './hardware';
import './wire';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

configure({asyncUtilTimeout: 30_000});

beforeEach(() => {
  resetPhone();
  // A real server pushes changes at any moment, so no test could wrap them all in `act`.
  Object.assign(globalThis, {IS_REACT_ACT_ENVIRONMENT: false});
});
