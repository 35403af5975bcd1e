import { Camera as MapboxCamera, type MapState, MapView } from '@rnmapbox/maps';
import type { Position } from 'geojson';
import { Fragment, type ReactElement, useCallback, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import type { MapViewProps } from '@/components/map/mapViewContract';
import { MAPBOX_ACCESS_TOKEN } from '@/config/mapbox';
import { MAX_ZOOM, MIN_ZOOM } from '@/src/constants/map';
import { wrapLongitude } from '@/src/domain/geometry/wgs84';
import { buildGridSource, GRID_LAYER, GRID_STYLE } from '@/src/maps/gridStyle';
import { MAP_LAYERS } from '@/src/maps/mapLayers';
import { COLORS, SPACING } from '@/src/styles/tokens';
import type { Coordinate } from '@/src/types/geometry';
import { MAP_SOURCE_IDS } from '@/src/types/map';

import { MapboxSource } from './MapboxSource';
import { getStyleUrl } from './mapboxStyles';
import { useImageryStatus } from './useImageryStatus';
import { useMapboxCamera } from './useMapboxCamera';
import { useMapboxSdk } from './useMapboxSdk';

const GRID_STYLE_JSON = JSON.stringify(GRID_STYLE);
const GRID_LAYERS = [GRID_LAYER];
/** Above a style's background and below its tiles, so the grid shows wherever no tile is cached. */
const UNDERLAY_LAYER_INDEX = 1;
const LOGO_WIDTH = 88;

const IMAGERY_SOURCES = MAP_SOURCE_IDS.map((id) => ({
  id,
  layers: MAP_LAYERS.filter((layer) => layer.source === id),
}));
/** Text needs glyphs, which the grid style lacks. */
const GRID_SOURCES = IMAGERY_SOURCES.filter(({ layers }) => layers.every((layer) => layer.type !== 'symbol'));

function convertPositionToCoordinate([lon, lat]: Position): Coordinate {
  return { lat, lon: wrapLongitude(lon) };
}

export function MapboxMapView({
  ref,
  mapStyle,
  isOnline,
  initialCamera,
  sources,
  isDoubleTapZoomEnabled,
  bottomInset,
  onTap,
  onCameraChange,
  onImageryStatusChange,
}: MapViewProps): ReactElement {
  const isSdkConfigured = useMapboxSdk(MAPBOX_ACCESS_TOKEN);
  const { status, reportStyleLoaded, reportStyleFailed } = useImageryStatus(
    mapStyle,
    isOnline,
    MAPBOX_ACCESS_TOKEN,
  );
  const { cameraRef, initialStop, reportMapReady } = useMapboxCamera(ref, initialCamera, onCameraChange);
  const [gridShape, setGridShape] = useState(() => buildGridSource(initialCamera));

  useEffect(() => {
    onImageryStatusChange(status);
  }, [status, onImageryStatusChange]);

  const handleStyleLoaded = useCallback(() => {
    reportMapReady();
    reportStyleLoaded();
  }, [reportMapReady, reportStyleLoaded]);

  const handleCameraChanged = useCallback(
    ({ properties, gestures }: MapState) => {
      const camera = { center: convertPositionToCoordinate(properties.center), zoom: properties.zoom };
      setGridShape(buildGridSource(camera));
      onCameraChange(camera, gestures.isGestureActive);
    },
    [onCameraChange],
  );

  if (!isSdkConfigured) return <View style={styles.map} />;

  const isGridStyle = status === 'unavailable';
  const ornamentBottom = Math.round(bottomInset) + SPACING.sm;
  return (
    <MapView
      style={styles.map}
      styleURL={isGridStyle ? undefined : getStyleUrl(mapStyle)}
      styleJSON={isGridStyle ? GRID_STYLE_JSON : undefined}
      // A style can declare a globe. iOS overrides it only on a prop update that follows the style's load.
      projection={Platform.OS === 'ios' && status === 'loading' ? undefined : 'mercator'}
      // A TextureView lets overlays receive touches on Android.
      surfaceView={false}
      pitchEnabled={false}
      rotateEnabled={false}
      scaleBarEnabled={false}
      gestureSettings={{
        doubleTapToZoomInEnabled: isDoubleTapZoomEnabled,
        quickZoomEnabled: isDoubleTapZoomEnabled,
      }}
      logoPosition={{ left: SPACING.sm, bottom: ornamentBottom }}
      attributionPosition={{ left: SPACING.sm + LOGO_WIDTH, bottom: ornamentBottom }}
      onPress={({ geometry }) => onTap(convertPositionToCoordinate(geometry.coordinates))}
      onCameraChanged={handleCameraChanged}
      onDidFinishLoadingStyle={handleStyleLoaded}
      onMapLoadingError={reportStyleFailed}
    >
      <MapboxCamera
        ref={cameraRef}
        defaultSettings={initialStop}
        minZoomLevel={MIN_ZOOM}
        maxZoomLevel={MAX_ZOOM}
      />
      {/* iOS stacks layers in mount order, so all sources remount when the source list changes. */}
      <Fragment key={isGridStyle ? 'grid' : 'imagery'}>
        {(isGridStyle || !isOnline) && (
          <MapboxSource
            id={GRID_LAYER.source}
            shape={gridShape}
            layers={GRID_LAYERS}
            layerIndex={isGridStyle ? undefined : UNDERLAY_LAYER_INDEX}
          />
        )}
        {(isGridStyle ? GRID_SOURCES : IMAGERY_SOURCES).map(({ id, layers }) => (
          <MapboxSource key={id} id={id} shape={sources[id]} layers={layers} />
        ))}
      </Fragment>
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, backgroundColor: COLORS.ink } });
