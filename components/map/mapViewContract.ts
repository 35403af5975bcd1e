import type { ComponentType, Ref } from 'react';

import type { Coordinate } from '@/src/types/geometry';
import type { ImageryStatus, MapSources } from '@/src/types/map';
import type { Camera, MapStyle } from '@/src/types/settings';

export type MapViewHandle = {
  /** A call before the map is ready takes effect once it is. A `durationMs` of 0 does not animate. */
  moveCamera: (camera: Camera, durationMs: number) => void;
};

export type MapViewProps = {
  ref: Ref<MapViewHandle>;
  mapStyle: MapStyle;
  isOnline: boolean;
  /** Read once, on mount. */
  initialCamera: Camera;
  /** Rendered with `MAP_LAYERS`. A source is sent to the map only when its reference changes. */
  sources: MapSources;
  isDoubleTapZoomEnabled: boolean;
  /** The height that panels cover. The logo and attribution stay above it; the camera ignores it. */
  bottomInset: number;
  onTap: (coordinate: Coordinate) => void;
  /** Reports every frame of every movement. `camera.center` is the center of the whole view. */
  onCameraChange: (camera: Camera, isUserGesture: boolean) => void;
  onImageryStatusChange: (status: ImageryStatus) => void;
};

/** A north-up Mercator map that fills its parent, renders sources and reports input. It holds no rules. */
export type MapViewComponent = ComponentType<MapViewProps>;
