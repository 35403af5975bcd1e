import { MAX_ZOOM, MIN_ZOOM } from '@/src/constants/map';
import { buildGridSource } from '@/src/maps/gridStyle';
import { MAP_LAYERS } from '@/src/maps/mapLayers';
import { MAP_SOURCE_IDS } from '@/src/types/map';
import type { Camera } from '@/src/types/settings';
import type { FeatureCollection } from 'geojson';
import { Map as MapLibreMap, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';

import { buildFarmland, CROP_COUNT, findCenterCell } from './farmland';
import { BASE_LAYERS, createCropPattern, type BaseMap } from './farmlandLayers';

const EMPTY_SOURCE = {
  type: 'geojson',
  data: { type: 'FeatureCollection', features: [] } as FeatureCollection,
} as const;

export type FarmlandMap = {
  map: MapLibreMap;
  /** The data last sent to each source. */
  sourceData: Record<string, FeatureCollection>;
  getCamera: () => Camera;
  /** This and `setBaseMap` require a loaded style. */
  setSourceData: (sourceId: string, data: FeatureCollection) => void;
  setBaseMap: (baseMap: BaseMap) => void;
};

/** A MapLibre map whose style needs no network. */
export function createFarmlandMap(container: HTMLElement, camera: Camera): FarmlandMap {
  setWorkerUrl('/vendor/maplibre-gl-worker.mjs');
  const map = new MapLibreMap({
    container,
    ...camera,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    keyboard: false,
    attributionControl: false,
    fadeDuration: 0,
    style: {
      version: 8,
      sources: Object.fromEntries(
        ['farmland', 'grid', ...MAP_SOURCE_IDS].map((sourceId) => [sourceId, EMPTY_SOURCE]),
      ),
      layers: [...BASE_LAYERS.map(([, layer]) => layer), ...MAP_LAYERS],
    },
  });
  map.touchZoomRotate.disableRotation();
  const sourceData: Record<string, FeatureCollection> = {};
  let centerCellKey = '';

  function getCamera(): Camera {
    const { lat, lng } = map.getCenter().wrap();
    return { center: { lat, lon: lng }, zoom: map.getZoom() };
  }

  function setSourceData(sourceId: string, data: FeatureCollection): void {
    if (sourceData[sourceId] !== data) void map.getSource<GeoJSONSource>(sourceId)?.setData(data);
    sourceData[sourceId] = data;
  }

  function updateBaseSources(): void {
    const centerCell = findCenterCell(getCamera().center);
    if (centerCell.join() !== centerCellKey) setSourceData('farmland', buildFarmland(centerCell));
    centerCellKey = centerCell.join();
    setSourceData('grid', buildGridSource(getCamera()));
  }

  map.on('style.load', () => {
    for (let cropIndex = 0; cropIndex < CROP_COUNT; cropIndex++)
      map.addImage(`crop-${cropIndex}`, createCropPattern(cropIndex));
    updateBaseSources();
    map.on('moveend', updateBaseSources);
  });

  return {
    map,
    sourceData,
    getCamera,
    setSourceData,
    setBaseMap(baseMap) {
      for (const [baseMaps, { id }] of BASE_LAYERS)
        map.setLayoutProperty(id, 'visibility', baseMaps.includes(baseMap) ? 'visible' : 'none');
    },
  };
}
