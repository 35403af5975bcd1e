import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useObservable } from '@/src/hooks/useObservable';
import { buildLocationFeatures } from '@/src/maps/sources/buildLocationFeatures';
import { NO_FEATURES } from '@/src/maps/sources/features';
import { buildSavedLabels, buildSavedShapes } from '@/src/maps/sources/savedFeatures';
import type { MapSources } from '@/src/types/map';
import type { Measurement } from '@/src/types/measurement';
import type { Camera } from '@/src/types/settings';

import { useMapState } from './mapHooks';
import { useDetailCamera } from './useDetailCamera';

function useCollection(features: Feature[]): FeatureCollection {
  return useMemo(() => ({ type: 'FeatureCollection', features }), [features]);
}

/** Each source keeps its reference until its own input changes, so a fix or a drag resends no saved shape. */
export function useMapSources(
  measurements: Measurement[],
  initialCamera: Camera,
  isLocationHidden: boolean,
): MapSources {
  const formatter = useFormatter();
  const groups = useAppSelector((state) => state.groups);
  const { latestFix, signal, access } = useObservable(useRuntime().location.status);
  const activeFeatures = useMapState('activeFeatures');
  const detailCamera = useDetailCamera(measurements, initialCamera);
  const savedShapes = useMemo(
    () => buildSavedShapes(measurements, groups, detailCamera),
    [measurements, groups, detailCamera],
  );
  const savedLabels = useMemo(() => buildSavedLabels(measurements, formatter), [measurements, formatter]);
  const locationFeatures = useMemo(
    () =>
      latestFix && access === 'granted' && !isLocationHidden
        ? buildLocationFeatures(latestFix, signal !== 'lost')
        : NO_FEATURES.shapes,
    [latestFix, signal, access, isLocationHidden],
  );
  return {
    saved: useCollection(savedShapes),
    savedLabels: useCollection(savedLabels),
    active: useCollection(activeFeatures.shapes),
    activeLabels: useCollection(activeFeatures.labels),
    location: useCollection(locationFeatures),
  };
}
