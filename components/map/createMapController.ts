import { createObservable, type Observable } from '@/services/observable';
import { FIELD_ZOOM } from '@/src/constants/map';
import { fitCamera, offsetCamera } from '@/src/maps/drawing/fitCamera';
import { NO_FEATURES } from '@/src/maps/sources/features';
import type { Coordinate } from '@/src/types/geometry';
import type { FeatureSet, Insets, Size, Viewport } from '@/src/types/map';
import type { Camera } from '@/src/types/settings';

import type { MapViewHandle } from './mapViewContract';

const CAMERA_ANIMATION_MS = 400;
const CAMERA_IDLE_DELAY_MS = 120;
const MAX_FIT_PADDING_PX = 56;
const FIT_PADDING_FRACTION = 0.14;

export type FollowMode = 'off' | 'once' | 'continuous';

/** `camera` is the last camera at rest. The insets are the heights that the banner and the panels cover. */
export type MapState = Viewport & {
  topInset: number;
  bottomInset: number;
  followMode: FollowMode;
  activeFeatures: FeatureSet;
};

type CameraTarget = (size: Size, insets: Insets) => Camera;

/** The camera and overlay state of one screen's map, kept outside React so that a pan renders nothing. */
export type MapController = {
  state: Observable<MapState>;
  updateState: (changes: Partial<MapState>) => void;
  /** Includes the camera's current position during a movement. */
  getViewport: () => Viewport;
  attachView: (view: MapViewHandle | null) => void;
  handleCameraChange: (camera: Camera, isUserGesture: boolean) => void;
  handleTap: (coordinate: Coordinate) => void;
  setTapListener: (listener: ((coordinate: Coordinate) => void) | null) => void;
  /** This and `centerCamera` hold their target through layout changes, until `releaseCamera`. */
  fitPoints: (points: Coordinate[], zoomOffset?: number) => void;
  centerCamera: (coordinate: Coordinate, zoom?: number) => void;
  /** Stops moving the camera automatically, because the user is working on the map. */
  releaseCamera: () => void;
  hasCameraTarget: () => boolean;
};

export function createMapController(initialCamera: Camera): MapController {
  const state = createObservable<MapState>({
    camera: initialCamera,
    size: { width: 0, height: 0 },
    topInset: 0,
    bottomInset: 0,
    followMode: 'off',
    activeFeatures: NO_FEATURES,
  });
  let camera = initialCamera;
  let view: MapViewHandle | null = null;
  let target: CameraTarget | null = null;
  let tapListener: ((coordinate: Coordinate) => void) | null = null;
  let idleTimerId: ReturnType<typeof setTimeout> | undefined;

  function applyTarget(nextTarget: CameraTarget | null): void {
    target = nextTarget;
    const { size, topInset, bottomInset } = state.getValue();
    if (!target || size.height === 0) return;
    const padding = Math.min(
      MAX_FIT_PADDING_PX,
      FIT_PADDING_FRACTION * Math.min(size.width, Math.max(0, size.height - bottomInset)),
    );
    const nextCamera = target(size, {
      top: Math.max(padding, topInset),
      right: padding,
      bottom: Math.min(size.height, bottomInset) + padding,
      left: padding,
    });
    if (view) view.moveCamera(nextCamera, CAMERA_ANIMATION_MS);
    else handleCameraChange(nextCamera, false);
  }

  function updateState(changes: Partial<MapState>): void {
    state.setValue({ ...state.getValue(), ...changes });
    if ('size' in changes || 'topInset' in changes || 'bottomInset' in changes) applyTarget(target);
  }

  function releaseCamera(): void {
    target = null;
    updateState({ followMode: 'off' });
  }

  function handleCameraChange(nextCamera: Camera, isUserGesture: boolean): void {
    camera = nextCamera;
    if (isUserGesture) releaseCamera();
    clearTimeout(idleTimerId);
    idleTimerId = setTimeout(() => updateState({ camera }), CAMERA_IDLE_DELAY_MS);
  }

  return {
    state,
    updateState,
    releaseCamera,
    hasCameraTarget: () => target !== null,
    handleCameraChange,
    getViewport: () => ({ camera, size: state.getValue().size }),
    attachView(nextView) {
      view = nextView;
    },
    handleTap: (coordinate) => tapListener?.(coordinate),
    setTapListener(listener) {
      tapListener = listener;
    },
    fitPoints(points, zoomOffset = 0) {
      updateState({ followMode: 'off' });
      applyTarget((size, insets) => fitCamera(points, size, insets, zoomOffset));
    },
    centerCamera({ lat, lon }, zoom = Math.max(camera.zoom, FIELD_ZOOM)) {
      applyTarget((size, insets) => offsetCamera({ center: { lat, lon }, zoom }, size, insets));
    },
  };
}
