import { useCallback, useMemo } from 'react';

import { useRuntime } from '@/screens/contexts/RuntimeContext';
import { listPhotos } from '@/src/domain/measurements/changeSets';
import { useAppSelector } from '@/src/hooks/useAppSelector';
import { useDeviceQuery } from '@/src/hooks/useDeviceQuery';
import type { Photo } from '@/src/types/measurement';

export function usePhotos(measurementId: string): Photo[] {
  const photos = useAppSelector((state) => state.photos);
  return useMemo(() => listPhotos(photos, [measurementId]), [photos, measurementId]);
}

/** Undefined while loading, and null when the asset is missing. */
export function usePhotoUri({ uri }: Photo): string | null | undefined {
  const { photoLibrary } = useRuntime().services;
  return useDeviceQuery(useCallback(() => photoLibrary.resolvePhoto(uri), [photoLibrary, uri]))[0];
}
