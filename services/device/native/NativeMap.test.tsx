import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { NativeMap, selectTileMap } from './NativeMap';

jest.mock('react-native-maps', () => {
  const { Component, createElement } = jest.requireActual('react');
  class MapView extends Component {
    animateToRegion() {}
    render() {
      return createElement('MapView', this.props);
    }
  }
  return { __esModule: true, default: MapView, Marker: 'Marker' };
});
jest.mock('@/theme/ThemeContext', () => ({ useTheme: () => ({ scheme: 'light' }) }));

it('is left out of an Android build without a maps key', () => {
  const expected = { android: undefined, ios: NativeMap }[Platform.OS];

  expect(selectTileMap({ hasAndroidMapsKey: false })).toBe(expected);
});

it('is used with a maps key', () => {
  expect(selectTileMap({ hasAndroidMapsKey: true })).toBe(NativeMap);
});

it('opens on a region that holds every marker', () => {
  const markers = [
    { id: 'first', lat: 23, lng: 79, title: '7315', tone: 'danger' },
    { id: 'second', lat: 24, lng: 81, title: '4821', tone: 'success' },
  ];

  render(<NativeMap label="Vehicles" markers={markers} landmarks={[]} />);

  expect(screen.getByLabelText('Vehicles').props.initialRegion).toEqual({
    latitude: 23.5,
    longitude: 80,
    latitudeDelta: 1.5,
    longitudeDelta: 3,
  });
});
