import type { Feature, FeatureCollection } from 'geojson';
import { useMemo } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useFormatter } from '@/src/hooks/useFormatter';
import { useObservable } from '@/src/hooks/useObservable';
import { buildLocationFeatures } from '@/src/maps/sources/buildLocationFeatures';
import { buildSavedFeatures } from '@/src/maps/sources/buildSavedFeatures';
import { NO_FEATURES } from '@/src/maps/sources/features';
import type { MapSources } from '@/src/types/map';
import type { Measurement } from '@/src/types/measurement';

import { useMapState } from './mapHooks';

function useCollection(features: Feature[]): FeatureCollection {
  return useMemo(() => ({ type: 'FeatureCollection', features }), [features]);
}

/** Each source keeps its reference until its own input changes, so a fix or a drag resends no saved shape. */
export function useMapSources(measurements: Measurement[]): MapSources {
  const formatter = useFormatter();
  const groups = useAppSelector((state) => state.groups);
  const { latestFix, signal, access } = useObservable(useRuntime().location.status);
  const activeFeatures = useMapState('activeFeatures');
  const savedFeatures = useMemo(
    () => buildSavedFeatures(measurements, groups, formatter),
    [measurements, groups, formatter],
  );
  const locationFeatures = useMemo(
    () =>
      latestFix && access === 'granted'
        ? buildLocationFeatures(latestFix, signal !== 'lost')
        : NO_FEATURES.shapes,
    [latestFix, signal, access],
  );
  return {
    saved: useCollection(savedFeatures.shapes),
    savedLabels: useCollection(savedFeatures.labels),
    active: useCollection(activeFeatures.shapes),
    activeLabels: useCollection(activeFeatures.labels),
    location: useCollection(locationFeatures),
  };
}
