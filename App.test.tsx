import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureDetector, State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';

import { DragHandle } from '@/components/map/DragOverlay';
import { MapSurface } from '@/components/map/MapSurface';
import { EVENT_MAP_TEST_ID, EventMapView } from '@/dev/map/EventMapView';
import { createScreenProjection } from '@/src/maps/drawing/screenProjection';
import { computeRelativeError, createPoint, ORIGIN, SQUARE_OFFSETS } from '@/test/support/geodesy';
import { createFieldSample } from '@/test/support/samples';
import { launchTestApp } from '@/test/support/testPhone';

import { App } from './App';

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const VIEWPORT = { camera: { center: ORIGIN, zoom: 16 }, size: { width: 390, height: 700 } };

let app;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const getMap = () => screen.getByTestId(EVENT_MAP_TEST_ID);
const expectHeading = (name) => expect(screen.getByRole('heading', { name })).toBeOnTheScreen();

/** Jest computes no layout, and a `MapSurface` mounts its map only after a layout event. */
async function flushLayout() {
  await advanceTime(0);
  for (const surface of screen.UNSAFE_queryAllByType(MapSurface)) {
    const view = surface.find(({ props }) => props.onLayout);
    fireEvent(view, 'layout', { nativeEvent: { layout: VIEWPORT.size } });
  }
  await advanceTime(1_000);
}

async function renderApp({ subscription = 'active', samples = [], MapView = EventMapView } = {}) {
  ({ app } = await launchTestApp({ subscription }));
  app.addSamples(samples);
  render(<App runtime={app.runtime} MapView={MapView} defaultCamera={VIEWPORT.camera} />);
  await flushLayout();
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await flushLayout();
}

async function drawSquare() {
  await pressButton('New');
  await pressButton('Area');
  for (const offset of SQUARE_OFFSETS) fireEvent(getMap(), 'tap', createPoint(offset));
  await flushLayout();
}

async function dragHandle(label, destination) {
  const handle = screen.UNSAFE_getAllByType(DragHandle).find(({ props }) => props.label === label);
  const [panGesture] = handle.findByType(GestureDetector).props.gesture.toGestureArray();
  const [startPointer, endPointer] = [handle.props.coordinate, destination]
    .map(createScreenProjection(VIEWPORT).project)
    .map(([absoluteX, absoluteY]) => ({ absoluteX, absoluteY }));
  act(() =>
    fireGestureHandler(panGesture, [
      { state: State.BEGAN, ...startPointer },
      { state: State.ACTIVE, ...startPointer },
      { state: State.ACTIVE, ...endPointer },
      { state: State.END, ...endPointer },
    ]),
  );
  await flushLayout();
}

async function submitSaveSheet(name) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressButton('Save');
}

async function renderDetail(options = {}) {
  await renderApp({ samples: [createFieldSample('Field A')], ...options });
  fireEvent(getMap(), 'tap', createPoint([50, 50]));
  await flushLayout();
}

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick', 'queueMicrotask'] });
  jest.spyOn(console, 'error');
  jest.spyOn(console, 'warn');
});

afterEach(() => {
  const loggedMessages = [...console.error.mock.calls, ...console.warn.mock.calls];
  console.error.mockRestore();
  console.warn.mockRestore();
  expect(loggedMessages).toEqual([]);
});

test('an area is drawn, reshaped by a drag, saved and opened', async () => {
  await renderApp();
  await drawSquare();
  expectHeading('Draw area');
  await dragHandle('Point 3', createPoint([100, 150]));
  await pressButton('Save');
  await submitSaveSheet('Field A');

  expect(computeRelativeError(app.listMeasurements()[0].areaM2, 12_500)).toBeLessThan(0.01);
  expect(getMap().props.sources.saved.features).toHaveLength(1);
  fireEvent(getMap(), 'tap', createPoint([50, 50]));
  await flushLayout();
  expectHeading('Field A');
});

test('a walk is recorded, paused, shortened and saved', async () => {
  await renderApp();
  await pressButton('New');
  await pressButton('Distance');
  await pressButton('Start GPS');
  await act(() => app.walkOffsets([0, 0], [40, 0]));
  expectHeading('Recording');
  await pressButton('Pause');
  await pressButton('Shorten');
  fireEvent(screen.getByLabelText('Points to keep'), 'valueChange', 4);
  await pressButton(/^Remove \d+ points$/);
  await pressButton('Finish');
  await submitSaveSheet('Fence');
  expect(app.listMeasurements()).toMatchObject([{ name: 'Fence', source: 'gps', points: { length: 4 } }]);
});

test('the Library, Groups and Settings render', async () => {
  await renderApp({ samples: [createFieldSample('Field A')] });
  await pressButton('Settings');
  expectHeading('Settings');
  await pressButton('Library');
  expect(screen.getByText('Field A')).toBeOnTheScreen();
  await pressButton('Groups');
  await pressButton('New group');
  fireEvent.changeText(screen.getByLabelText('Group name'), 'South');
  await pressButton('Save');
  expect(screen.getByText('South')).toBeOnTheScreen();
});

test('Edit points, Edit tools and the photo viewer render', async () => {
  await renderDetail();
  await pressButton('Edit points');
  expect(screen.getByRole('button', { name: 'Point 1' })).toBeOnTheScreen();
  await pressButton('Cancel');
  await pressButton('Edit tools');
  await pressButton('Confirm copy');
  expectHeading('Field A (copy)');
  await pressButton('Add photos');
  await pressButton('Photo 1 of 2');
  expectHeading('Photo 1 of 2');
});

test('a locked action opens the Paywall', async () => {
  await renderDetail({ subscription: 'free' });
  await pressButton('Edit tools');
  expectHeading('Plotpace Premium');
  expect(screen.getByRole('button', { name: 'Subscribe' })).toBeEnabled();
});

test('the error boundary recovers from a render error with the library intact', async () => {
  const MapView = jest.fn(() => {
    throw new Error('Simulated render error.');
  });
  console.error.mockImplementation(() => {});
  await renderApp({ samples: [createFieldSample('Field A')], MapView });
  expectHeading('Something went wrong');
  console.error.mockClear();

  MapView.mockImplementation(EventMapView);
  await pressButton('Try again');
  expect(getMap().props.sources.saved.features).toHaveLength(1);
});
