import type { LineLayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { CircleLayer, FillLayer, LineLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import type { FeatureCollection } from 'geojson';
import { type ComponentType, memo, type ReactElement } from 'react';

import type { MapLayer } from '@/src/maps/mapLayers';

type Layer = MapLayer | LineLayerSpecification;
type LayerProps = { id: string; layerIndex?: number; filter?: unknown; style: object };

type MapboxSourceProps = {
  id: string;
  shape: FeatureCollection;
  layers: Layer[];
  /** The position among the style's layers; the top by default. */
  layerIndex?: number;
};

const LAYER_COMPONENTS = { fill: FillLayer, line: LineLayer, circle: CircleLayer, symbol: SymbolLayer };

/** @rnmapbox/maps takes a layer's layout and paint properties as one object with camel-case keys. */
function buildLayerStyle({ layout, paint }: Layer): object {
  return Object.fromEntries(
    Object.entries({ ...layout, ...paint }).map(([name, value]) => [
      name.replace(/-(\w)/g, (_, letter: string) => letter.toUpperCase()),
      value,
    ]),
  );
}

/** Memoized because each render of a `ShapeSource` serializes its whole shape. */
export const MapboxSource = memo(function MapboxSource({
  id,
  shape,
  layers,
  layerIndex,
}: MapboxSourceProps): ReactElement {
  return (
    <ShapeSource id={id} shape={shape}>
      {layers.map((layer) => {
        const LayerComponent = LAYER_COMPONENTS[layer.type] as ComponentType<LayerProps>;
        return (
          <LayerComponent
            key={layer.id}
            id={layer.id}
            layerIndex={layerIndex}
            filter={layer.filter}
            style={buildLayerStyle(layer)}
          />
        );
      })}
    </ShapeSource>
  );
});
