import './seed';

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
