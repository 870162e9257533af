import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import type { MapViewProps } from '../../maps';
import { NativeMapView } from './NativeMapView';
import { MARKER_MOVE_DURATION_MS } from './NativeMarker';

const mockCommands = { animateToRegion: jest.fn(), animateMarkerToCoordinate: jest.fn() };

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
};

function renderReadyMap() {
  render(<NativeMapView {...DEFAULT_PROPS} />);
  fireEvent(screen.getByTestId('map'), 'mapReady');
  mockCommands.animateToRegion.mockClear();
}

function moveMarker(coordinates) {
  screen.rerender(<NativeMapView {...DEFAULT_PROPS} markers={[{ ...MARKER, coordinates }]} />);
}

beforeEach(() => jest.useFakeTimers());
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

it('stays where the user left it when a marker moves', () => {
  renderReadyMap();

  moveMarker(TALLINN);

  expect(mockCommands.animateToRegion).not.toHaveBeenCalled();
});

it('animates a marker to new coordinates', () => {
  renderReadyMap();

  moveMarker(TALLINN);

  expect(mockCommands.animateMarkerToCoordinate).toHaveBeenLastCalledWith(
    { latitude: TALLINN.lat, longitude: TALLINN.lng },
    MARKER_MOVE_DURATION_MS,
  );
});

it('animates a marker back if it returns during its animation', () => {
  renderReadyMap();
  moveMarker(TALLINN);

  moveMarker(HELSINKI);

  expect(mockCommands.animateMarkerToCoordinate.mock.lastCall[0].latitude).toBe(HELSINKI.lat);
});

it("sets a marker's coordinates when its animation has ended", () => {
  renderReadyMap();
  moveMarker(TALLINN);

  act(() => jest.advanceTimersByTime(MARKER_MOVE_DURATION_MS));

  expect(screen.getByTestId('marker').props.coordinate.latitude).toBe(TALLINN.lat);
});
