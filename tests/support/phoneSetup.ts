import './seed';

// A phone has no Buffer. Seeing Node's, the text decoder would take Expo's UTF-8-only polyfill for a complete one.
const { Buffer } = globalThis;
globalThis.Buffer = undefined;
require('@exodus/bytes/encoding-lite.js');
globalThis.Buffer = Buffer;

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: () => [true, null],
  isLoaded: () => true,
}));

// These two throw on import without their native halves. Their stand-ins keep the props for tests to read.
jest.mock('react-native-maps', () => {
  const { Component, createElement } = require('react');
  class MapView extends Component {
    animateToRegion = jest.fn();
    render = () => createElement('MapView', { testID: 'google-map', ...this.props });
  }
  return {
    __esModule: true,
    default: MapView,
    Polyline: 'MapPolyline',
    Marker: 'MapMarker',
    PROVIDER_GOOGLE: 'google',
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

// React reports its own errors on the console, so one there fails the test. Jest alone loads the CommonJS build of the
// swipeable row, whose callbacks do not become worklets, and that complaint is let through.
const errors = [];
console.error = (...parts) => void (String(parts[0]).includes('are worklets and some are not') || errors.push(parts));
afterEach(() => expect(errors.splice(0)).toEqual([]));
