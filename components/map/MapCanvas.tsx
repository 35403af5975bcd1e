import { memo, useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useMapProvider } from '@/screens/contexts/MapProviderContext';
import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useObservable } from '@/src/hooks/useObservable';
import type { ImageryStatus } from '@/src/types/map';
import type { Measurement } from '@/src/types/measurement';

import { useMapController, useMapState } from './mapHooks';
import { OFFLINE_BANNER_INSET, OfflineBanner } from './OfflineBanner';
import { useFollowLocation } from './useFollowLocation';
import { useInitialCamera } from './useInitialCamera';
import { useMapSources } from './useMapSources';

export type MapCanvasProps = {
  /** Memoized: a new array rebuilds the saved-shapes source. */
  measurements: Measurement[];
  /** The map opens at the stored camera and stores its own. */
  isCameraStored?: boolean;
  /** Taps place points, so a double tap must not zoom. */
  isDrawing?: boolean;
  /** A user who has just finished stands where a repair or a crossing usually is. */
  isLocationHidden?: boolean;
};

export const MapCanvas = memo(function MapCanvas({
  measurements,
  isCameraStored = false,
  isDrawing,
  isLocationHidden = false,
}: MapCanvasProps): ReactElement {
  const { connectivity, location } = useRuntime();
  const { MapView } = useMapProvider();
  const { attachView, handleTap, handleCameraChange, updateState } = useMapController();
  const { isOnline } = useObservable(connectivity);
  const [imageryStatus, setImageryStatus] = useState<ImageryStatus>('loading');
  const mapStyle = useAppSelector((state) => state.settings.mapStyle);
  const initialCamera = useInitialCamera(isCameraStored);
  const sources = useMapSources(measurements, initialCamera, isLocationHidden);
  const bottomInset = useMapState('bottomInset');
  useEffect(() => location.retainWatcher(), [location]);
  useFollowLocation();
  const isOffline = !isOnline || imageryStatus === 'unavailable';
  useEffect(() => updateState({ topInset: isOffline ? OFFLINE_BANNER_INSET : 0 }), [isOffline, updateState]);

  return (
    <>
      <View style={StyleSheet.absoluteFill}>
        <MapView
          ref={attachView}
          mapStyle={mapStyle}
          isOnline={isOnline}
          initialCamera={initialCamera}
          sources={sources}
          isDoubleTapZoomEnabled={!isDrawing}
          bottomInset={bottomInset}
          onTap={handleTap}
          onCameraChange={handleCameraChange}
          onImageryStatusChange={setImageryStatus}
        />
      </View>
      {isOffline && <OfflineBanner />}
    </>
  );
});
