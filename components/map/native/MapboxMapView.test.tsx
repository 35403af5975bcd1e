import '@rnmapbox/maps/setup-jest';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { NativeModules } from 'react-native';

import { GRID_LAYER, GRID_STYLE } from '@/src/maps/gridStyle';
import { MAP_LAYERS } from '@/src/maps/mapLayers';
import { MAP_SOURCE_IDS } from '@/src/types/map';

import { MapboxMapView } from './MapboxMapView';
import { RETRY_INTERVAL_MS, STYLE_TIMEOUT_MS } from './useImageryStatus';

let mockAccessToken;
jest.mock('@/config/mapbox', () => ({
  get MAPBOX_ACCESS_TOKEN() {
    return mockAccessToken;
  },
}));

const { RNMBXModule, RNMBXCameraModule } = NativeModules;
// The library's Jest setup omits these event types.
Object.assign(RNMBXModule.EventTypes, { MapLoadingError: 'MapLoadingError', CameraChanged: 'CameraChanged' });

const LAND_STYLE_URL = 'mapbox://styles/mapbox/satellite-v9';
const CAMERA = { center: { lat: 48.2, lon: 15 }, zoom: 16 };
const LAYER_IDS = MAP_LAYERS.map((layer) => layer.id);

let props;

const createEmptyShape = () => ({ type: 'FeatureCollection', features: [] });
const findNativeViews = (typePattern) =>
  screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string' && typePattern.test(type));
const getMapProps = () => findNativeViews(/^RNMBXMapView$/)[0].props;
const getLayerIds = () => findNativeViews(/Layer$/).map((layer) => layer.props.id);
const getSourceJson = (id) =>
  findNativeViews(/ShapeSource$/).find((source) => source.props.id === id).props.shape;
const getStatuses = () => props.onImageryStatusChange.mock.calls.flat();
const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

/** Emits an event as the native view does on iOS, with a JSON payload. */
function emitNativeEvent(handlerName, type, payload = {}) {
  act(() => getMapProps()[handlerName]({ nativeEvent: { type, payload: JSON.stringify(payload) } }));
}
const emitStyleLoaded = () => emitNativeEvent('onMapChange', 'DidFinishLoadingStyle');
const emitLoadError = () => emitNativeEvent('onMapChange', 'MapLoadingError');

async function renderMap(overrides = {}) {
  props = { ...props, ...overrides };
  render(<MapboxMapView {...props} />);
  await advanceTime(0);
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
}

async function updateProps(overrides) {
  props = { ...props, ...overrides };
  screen.rerender(<MapboxMapView {...props} />);
  await advanceTime(0);
}

function expectGridWithShapes() {
  expect(JSON.parse(getMapProps().styleURL)).toEqual(GRID_STYLE);
  const expectedLayers = [GRID_LAYER, ...MAP_LAYERS.filter((layer) => layer.type !== 'symbol')];
  expect(getLayerIds()).toEqual(expectedLayers.map((layer) => layer.id));
  expect(getStatuses().at(-1)).toBe('unavailable');
}

function expectImageryToLoad() {
  expect(getMapProps().styleURL).toBe(LAND_STYLE_URL);
  emitStyleLoaded();
  expect(getLayerIds()).toEqual(LAYER_IDS);
  expect(getStatuses().slice(-2)).toEqual(['loading', 'loaded']);
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  globalThis.fetch = jest.fn().mockResolvedValue({ ok: true });
  mockAccessToken = 'pk.test';
  props = {
    ref: createRef(),
    mapStyle: 'land',
    isOnline: true,
    initialCamera: CAMERA,
    sources: Object.fromEntries(MAP_SOURCE_IDS.map((id) => [id, createEmptyShape()])),
    isDoubleTapZoomEnabled: true,
    bottomInset: 0,
    onTap: jest.fn(),
    onCameraChange: jest.fn(),
    onImageryStatusChange: jest.fn(),
  };
});

describe('access token', () => {
  test('the map mounts and telemetry is disabled only after the token is set', async () => {
    mockAccessToken = 'pk.pending';
    RNMBXModule.setAccessToken.mockReturnValueOnce(new Promise((resolve) => setTimeout(resolve, 100)));
    await renderMap();
    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith('pk.pending');
    expect(findNativeViews(/^RNMBX/)).toHaveLength(0);
    expect(RNMBXModule.setTelemetryEnabled).not.toHaveBeenCalled();

    await advanceTime(100);
    await renderMap();
    expectImageryToLoad();
    expect(RNMBXModule.setTelemetryEnabled.mock.calls).toEqual([[false]]);
  });

  test('a blank token never reaches the SDK and shows the grid without requests', async () => {
    mockAccessToken = '';
    await renderMap();
    emitStyleLoaded();
    await updateProps({ mapStyle: 'terrain' });
    await advanceTime(RETRY_INTERVAL_MS);
    expect(RNMBXModule.setAccessToken).toHaveBeenCalledWith(expect.stringMatching(/^pk\./));
    expect(fetch).not.toHaveBeenCalled();
    expectGridWithShapes();
  });

  test('a refused token shows the grid and never reloads the style', async () => {
    fetch.mockResolvedValue({ ok: false, status: 401 });
    await renderMap();
    emitLoadError();
    emitStyleLoaded();
    await advanceTime(3 * RETRY_INTERVAL_MS);
    expectGridWithShapes();
    expect(getStatuses()).toEqual(['loading', 'unavailable']);
  });
});

describe('imagery', () => {
  test.each([
    ['field', 'mapbox://styles/mapbox/satellite-streets-v12'],
    ['terrain', 'mapbox://styles/mapbox/outdoors-v12'],
  ])('switching to %s after a failure loads %s', async (mapStyle, expectedUrl) => {
    await renderMap();
    emitLoadError();
    await updateProps({ mapStyle });
    expect(getMapProps().styleURL).toBe(expectedUrl);
  });

  test('a style that fails after another one loaded shows the grid', async () => {
    await renderMap();
    emitStyleLoaded();
    await updateProps({ mapStyle: 'terrain' });
    emitLoadError();
    expectGridWithShapes();
  });

  test('iOS receives the Mercator projection as a prop update after each style load', async () => {
    await renderMap();
    for (const mapStyle of ['field', 'terrain']) {
      await updateProps({ mapStyle });
      expect(getMapProps().projection).toBeUndefined();
      emitStyleLoaded();
      expect(getMapProps().projection).toBe('mercator');
    }
  });

  test('a loaded style is unaffected by tile errors and the timeout', async () => {
    await renderMap();
    emitStyleLoaded();
    emitLoadError();
    await advanceTime(RETRY_INTERVAL_MS);
    expect(getStatuses()).toEqual(['loading', 'loaded']);
    expect(fetch).not.toHaveBeenCalled();
  });

  test('a timeout shows the grid until the style is reachable', async () => {
    fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
    await renderMap();
    await advanceTime(STYLE_TIMEOUT_MS);
    expectGridWithShapes();
    await advanceTime(RETRY_INTERVAL_MS - STYLE_TIMEOUT_MS);
    expectGridWithShapes();
    await advanceTime(RETRY_INTERVAL_MS);
    expectImageryToLoad();
  });

  test('imagery returns when the connection does', async () => {
    await renderMap({ isOnline: false });
    emitLoadError();
    await advanceTime(RETRY_INTERVAL_MS);
    expectGridWithShapes();
    await updateProps({ isOnline: true });
    expectImageryToLoad();
  });

  test('a cached style loads offline, with the grid below its tiles', async () => {
    await renderMap({ isOnline: false });
    emitStyleLoaded();
    expect(getMapProps().styleURL).toBe(LAND_STYLE_URL);
    expect(getLayerIds()).toEqual([GRID_LAYER.id, ...LAYER_IDS]);
    expect(findNativeViews(/Layer$/)[0].props.layerIndex).toBe(1);
  });
});

describe('input', () => {
  test('a tap reports a wrapped coordinate, and no source consumes it', async () => {
    await renderMap();
    emitNativeEvent('onPress', 'press', { geometry: { type: 'Point', coordinates: [180.5, -16.8] } });
    expect(props.onTap.mock.calls).toEqual([[{ lat: -16.8, lon: -179.5 }]]);
    expect(findNativeViews(/ShapeSource$/).map((source) => source.props.hasPressListener)).toEqual(
      MAP_SOURCE_IDS.map(() => false),
    );
  });

  test.each([true, false])(
    'a camera event with isGestureActive=%p is reported and moves the grid',
    async (isGestureActive) => {
      await renderMap({ isOnline: false });
      const initialGridJson = getSourceJson('grid');
      emitNativeEvent('onCameraChanged', 'CameraChanged', {
        properties: { center: [16, 47], zoom: 12.5 },
        gestures: { isGestureActive },
      });
      expect(props.onCameraChange).toHaveBeenCalledWith(
        { center: { lat: 47, lon: 16 }, zoom: 12.5 },
        isGestureActive,
      );
      expect(getSourceJson('grid')).not.toBe(initialGridJson);
    },
  );

  test('the map is north-up Mercator, with its logo and attribution above the panels', async () => {
    await renderMap({ bottomInset: 200, isDoubleTapZoomEnabled: false });
    emitStyleLoaded();
    expect(getMapProps()).toMatchObject({
      projection: 'mercator',
      pitchEnabled: false,
      rotateEnabled: false,
      surfaceView: false,
      gestureSettings: { doubleTapToZoomInEnabled: false, quickZoomEnabled: false },
      logoEnabled: true,
      logoPosition: { bottom: 208 },
      attributionEnabled: true,
      attributionPosition: { bottom: 208 },
    });
  });
});

test('the last camera move before the map is ready applies once, and later moves apply immediately', async () => {
  const getStops = () => RNMBXCameraModule.updateCameraStop.mock.calls.map(([, stop]) => stop);
  await renderMap();
  props.ref.current.moveCamera({ ...CAMERA, zoom: 10 }, 300);
  props.ref.current.moveCamera({ ...CAMERA, zoom: 11 }, 300);
  expect(getStops()).toEqual([]);

  emitStyleLoaded();
  emitStyleLoaded();
  props.ref.current.moveCamera({ ...CAMERA, zoom: 12 }, 300);
  expect(getStops()).toMatchObject([
    { zoom: 11, mode: 'None', duration: 0, centerCoordinate: expect.stringContaining('[15,48.2]') },
    { zoom: 12, mode: 'Ease', duration: 300 },
  ]);
  expect(props.onCameraChange.mock.calls).toEqual([[{ ...CAMERA, zoom: 11 }, false]]);
});

test('only a source whose reference changed is serialized again', async () => {
  const toJSON = jest.fn(createEmptyShape);
  await renderMap({ sources: { ...props.sources, saved: { toJSON } } });
  const active = { ...createEmptyShape(), bbox: [1, 2, 3, 4] };
  await updateProps({ sources: { ...props.sources, active }, bottomInset: 100 });
  expect(JSON.parse(getSourceJson('active'))).toEqual(active);
  expect(toJSON).toHaveBeenCalledTimes(1);
});
