import { LogManager, Map, TransformRequestManager } from '@maplibre/maplibre-react-native';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { NativeMapView } from './NativeMapView';
import { configureTileProvider } from './tileProvider';

jest.mock('@maplibre/maplibre-react-native', () => ({
  Map: jest.fn(() => null),
  Camera: () => null,
  LogManager: { onLog: jest.fn() },
  TransformRequestManager: { addUrlSearchParam: jest.fn() },
}));

afterEach(() => jest.restoreAllMocks());

function renderMap() {
  const handlers = { onGesture: jest.fn(), onTileError: jest.fn() };
  render(<NativeMapView overlays={[]} markers={[]} camera={null} {...handlers} />);
  return handlers;
}

it('has no tile provider without a token', () => {
  expect(configureTileProvider('')).toBeNull();
});

it('sends the token only to the host of the tiles', () => {
  const { urlTemplate } = configureTileProvider('pk.test');

  const { match } = TransformRequestManager.addUrlSearchParam.mock.lastCall[0];
  expect([urlTemplate, 'https://api.mapbox.com.test/'].map((url) => match.test(url))).toEqual([
    true,
    false,
  ]);
});

it.each([
  [false, 1],
  [true, 0],
])(
  'on Android a camera change with animated=%s counts as %d gestures',
  (animated, expectedCount) => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const { onGesture } = renderMap();

    Map.mock.lastCall[0].onRegionWillChange({ nativeEvent: { userInteraction: true, animated } });

    expect(onGesture).toHaveBeenCalledTimes(expectedCount);
  },
);

it('reports a tile failure from the native log', () => {
  const { onTileError } = renderMap();

  LogManager.onLog.mock.lastCall[0]({ message: 'Failed to load tile 1/0/0=>1 for source tiles' });

  expect(onTileError).toHaveBeenCalled();
});
