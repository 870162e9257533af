import { useIsFocused } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Text, View } from 'react-native';
import { Avatar } from '../../../ui/Avatar';
import type { MapViewProps } from '../../maps';
import { NativeMapView } from './NativeMapView';
import { MARKER_MOVE_DURATION_MS } from './NativeMarker';

const mockCommands = {
  animateToRegion: jest.fn(),
  animateMarkerToCoordinate: jest.fn(),
  redraw: jest.fn(),
};

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('./tile-directory', () => ({ getTileUrlTemplate: (name) => `file:///${name}` }));
jest.mock('react-native-maps', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  function createMockView(testID: string) {
    return function MockView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockCommands);
      return createElement('View', { testID, ...props });
    };
  }
  return {
    __esModule: true,
    default: createMockView('map'),
    Circle: createMockView('circle'),
    Marker: createMockView('marker'),
    UrlTile: createMockView('tiles'),
  };
});

const HELSINKI = { lat: 60.17, lng: 24.94 };
const TALLINN = { lat: 59.44, lng: 24.75 };
const MARKER = {
  id: 'maya',
  coordinates: HELSINKI,
  label: 'Maya',
  frame: { width: 100, height: 80, anchorY: 20 },
  content: <View />,
};
const DEFAULT_PROPS: MapViewProps = {
  colorScheme: 'dark',
  focusArea: { center: HELSINKI, radiusMeters: 500 },
  padding: { top: 100, right: 0, bottom: 200, left: 0 },
  markers: [MARKER],
  circles: [],
  isInteractive: true,
  onCenterChange: jest.fn(),
};

function renderReadyMap() {
  render(<NativeMapView {...DEFAULT_PROPS} />);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  act(() => jest.runOnlyPendingTimers());
  jest.clearAllMocks();
}

function updateMarker(changes: object) {
  screen.rerender(<NativeMapView {...DEFAULT_PROPS} markers={[{ ...MARKER, ...changes }]} />);
}

function endMapMovement() {
  fireEvent(screen.getByTestId('map'), 'regionChangeComplete', { latitude: 61, longitude: 25 });
}

beforeEach(() => {
  jest.useFakeTimers();
  useIsFocused.mockReturnValue(true);
});
afterEach(() => jest.useRealTimers());

it("draws the theme's tiles", () => {
  renderReadyMap();

  expect(screen.getByTestId('tiles')).toHaveProp('urlTemplate', 'file:///dark');
});

it('sets no padding before the map is ready', () => {
  render(<NativeMapView {...DEFAULT_PROPS} />);

  expect(screen.getByTestId('map').props.mapPadding).toBeUndefined();
});

it('moves to a new focus area', () => {
  renderReadyMap();

  screen.rerender(
    <NativeMapView {...DEFAULT_PROPS} focusArea={{ center: TALLINN, radiusMeters: 500 }} />,
  );

  expect(mockCommands.animateToRegion.mock.lastCall[0]).toMatchObject({ latitude: TALLINN.lat });
});

it('keeps its region when a marker moves', () => {
  renderReadyMap();

  updateMarker({ coordinates: TALLINN });

  expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
});

it('animates a marker to new coordinates', () => {
  renderReadyMap();

  updateMarker({ coordinates: TALLINN });

  expect(mockCommands.animateMarkerToCoordinate).toHaveBeenLastCalledWith(
    { latitude: TALLINN.lat, longitude: TALLINN.lng },
    MARKER_MOVE_DURATION_MS,
  );
});

it('animates a marker back if it returns during its animation', () => {
  renderReadyMap();
  updateMarker({ coordinates: TALLINN });

  updateMarker({ coordinates: HELSINKI });

  expect(mockCommands.animateMarkerToCoordinate.mock.lastCall[0].latitude).toBe(HELSINKI.lat);
});

it("sets a marker's coordinates when its animation has ended", () => {
  renderReadyMap();
  updateMarker({ coordinates: TALLINN });

  act(() => jest.advanceTimersByTime(MARKER_MOVE_DURATION_MS));

  expect(screen.getByTestId('marker').props.coordinate.latitude).toBe(TALLINN.lat);
});

it('moves a marker without an animation while another screen covers the map', () => {
  useIsFocused.mockReturnValue(false);
  renderReadyMap();

  updateMarker({ coordinates: TALLINN });
  act(() => jest.advanceTimersByTime(0));

  expect(mockCommands.animateMarkerToCoordinate).not.toHaveBeenCalled();
  expect(screen.getByTestId('marker').props.coordinate.latitude).toBe(TALLINN.lat);
});

it('redraws a marker whose content changes', () => {
  renderReadyMap();

  updateMarker({ content: <Text>SOS</Text> });
  act(() => jest.runOnlyPendingTimers());

  expect(mockCommands.redraw).toHaveBeenCalledTimes(1);
});

it("redraws a marker when its avatar's image appears", () => {
  renderReadyMap();
  updateMarker({
    content: <Avatar name="Maya" colorSeed="1" size={42} imageUri="file:///a.jpg" />,
  });

  fireEvent(screen.UNSAFE_getByType(Image), 'display');

  expect(mockCommands.redraw).toHaveBeenCalledTimes(1);
});

it('reports the centre after the user moves the map', () => {
  renderReadyMap();

  fireEvent(screen.getByTestId('map'), 'touchStart');
  endMapMovement();

  expect(DEFAULT_PROPS.onCenterChange).toHaveBeenCalledWith({ lat: 61, lng: 25 });
});

it('reports no centre after fitting the focus area', () => {
  renderReadyMap();

  endMapMovement();

  expect(DEFAULT_PROPS.onCenterChange).not.toHaveBeenCalled();
});
