import type { MapViewProps } from '@/components/map/mapViewContract';
import { MAP_SOURCE_IDS } from '@/src/types/map';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
} from 'react';

import { createFarmlandMap, type FarmlandMap } from './createFarmlandMap';

/** The maps whose style has loaded, for browser tests. */
export const mountedMaps = new Set<FarmlandMap>();

/** The stand-in for the Mapbox view. Offline it shows the blank grid, like a phone with no cached tiles. */
export function FarmlandMapView({ ref, ...props }: MapViewProps): ReactElement {
  const { mapStyle, isOnline, sources, isDoubleTapZoomEnabled, onImageryStatusChange } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<FarmlandMap>(null);
  const [loadedMap, setLoadedMap] = useState<FarmlandMap | null>(null);
  const getProps = useEffectEvent(() => props);

  useLayoutEffect(() => {
    if (!containerRef.current) return;
    const farmlandMap = createFarmlandMap(containerRef.current, getProps().initialCamera);
    const { map, getCamera } = farmlandMap;
    mapRef.current = farmlandMap;
    map.on('style.load', () => {
      mountedMaps.add(farmlandMap);
      setLoadedMap(farmlandMap);
    });
    map.on('move', ({ originalEvent }) =>
      getProps().onCameraChange(getCamera(), originalEvent !== undefined),
    );
    map.on('click', ({ lngLat }) => getProps().onTap({ lat: lngLat.lat, lon: lngLat.wrap().lng }));
    return () => {
      mountedMaps.delete(farmlandMap);
      map.remove();
    };
  }, []);

  useImperativeHandle(
    ref,
    () => ({ moveCamera: (camera, duration) => void mapRef.current?.map.easeTo({ ...camera, duration }) }),
    [],
  );

  useEffect(() => {
    for (const sourceId of MAP_SOURCE_IDS) loadedMap?.setSourceData(sourceId, sources[sourceId]);
  }, [loadedMap, sources]);

  useEffect(() => {
    if (!loadedMap) return;
    loadedMap.setBaseMap(isOnline ? mapStyle : 'grid');
    onImageryStatusChange(isOnline ? 'loaded' : 'unavailable');
  }, [loadedMap, mapStyle, isOnline, onImageryStatusChange]);

  useEffect(
    () => loadedMap?.map.doubleClickZoom[isDoubleTapZoomEnabled ? 'enable' : 'disable'](),
    [loadedMap, isDoubleTapZoomEnabled],
  );

  return <div ref={containerRef} style={{ flex: 1 }} />;
}
