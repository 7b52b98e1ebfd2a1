import { checkLoggedErrors } from '@test/fakes/error-log';

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => require('@test/fakes/bottom-sheet'));

// The test renderer has no layout, so a measured view gets the size of the grid on a phone.
require('@react-native/jest-preset/jest/MockNativeMethods').default.measure = (onMeasure) => onMeasure(0, 0, 393, 480);

afterEach(checkLoggedErrors);
