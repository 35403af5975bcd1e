import { createManualPoint } from '@/src/domain/geometry/points';
import { findGaps } from '@/src/domain/recording/findGaps';
import type { Formatter } from '@/src/i18n/createFormatter';
import { translate } from '@/src/i18n/translate';
import { COLORS } from '@/src/styles/tokens';
import type { Coordinate, Point, Shape, ShapeDefect } from '@/src/types/geometry';
import type { FeatureSet } from '@/src/types/map';
import type { RingRepair } from '@/src/types/recording';

import {
  buildPinFeatures,
  createCircleFeature,
  createLabelFeature,
  createLineFeature,
  createPolygonFeature,
  createShapeFeature,
  joinFeatureSets,
  NO_FEATURES,
} from './features';
import { getLabelCoordinate } from './getLabelCoordinate';
import { listRings } from '../drawing/edges';

const CROSSING_RADIUS_PX = 10;

/** Solid lines along `path`, and dashed ones across its gaps. */
function buildPathFeatures(path: Point[], color: string): FeatureSet['shapes'] {
  const features = [];
  let startIndex = 0;
  for (let index = 1; index <= path.length; index++) {
    if (index < path.length && !path[index].isAfterGap) continue;
    if (index - startIndex > 1)
      features.push(createLineFeature('line', path.slice(startIndex, index), color));
    if (index < path.length)
      features.push(createLineFeature('dashedLine', [path[index - 1], path[index]], color));
    startIndex = index;
  }
  return features;
}

type OutlineOptions = {
  color?: string;
  /** Draws the closing edge dashed, because nobody walked it. */
  isWalk?: boolean;
  /** A map fills a ring that crosses itself wrongly. */
  isFilled?: boolean;
};

/** A shape with any number of points. */
export function buildOutlineFeatures(
  shape: Shape,
  formatter: Formatter,
  { color = COLORS.draft, isWalk = false, isFilled = true }: OutlineOptions = {},
): FeatureSet {
  const { points } = shape;
  const isClosed = shape.type === 'area' && points.length >= 3;
  const paths = isClosed && !isWalk ? listRings(shape).map((ring) => ring.concat(ring[0])) : [points];
  const shapes = paths.flatMap((path) => buildPathFeatures(path, color));
  if (isClosed && isFilled) shapes.push(createPolygonFeature('fill', listRings(shape), color));
  if (points.length === 1) shapes.push(createShapeFeature({ ...shape, type: 'marker' }, color));
  if (isClosed && isWalk)
    shapes.push(createLineFeature('dashedLine', [points[points.length - 1], points[0]], COLORS.white));
  const labels = findGaps(shape).map(({ start, end, lengthM }) =>
    createLabelFeature(
      getLabelCoordinate({ type: 'distance', points: [start, end].map(createManualPoint), holes: [] }),
      translate('recording.gapLabel', { length: formatter.formatLength(lengthM) }),
      'top',
      -1,
    ),
  );
  return { shapes, labels };
}

/** A walk in progress, with its start marker. Only the completed lap is filled, once there is one. */
export function buildWalkFeatures(shape: Shape, formatter: Formatter, lapPointCount = Infinity): FeatureSet {
  const start = shape.points.at(0);
  if (!start) return NO_FEATURES;
  const isPastLap = shape.points.length > lapPointCount;
  return joinFeatureSets([
    buildOutlineFeatures(shape, formatter, { isWalk: true, isFilled: !isPastLap }),
    isPastLap
      ? {
          shapes: [createPolygonFeature('fill', [shape.points.slice(0, lapPointCount)], COLORS.draft)],
          labels: [],
        }
      : NO_FEATURES,
    buildPinFeatures(start, COLORS.success, translate('recording.start')),
  ]);
}

/** A part of a track that is cut off. */
export function buildRemovedPathFeatures(path: Coordinate[]): FeatureSet {
  return path.length < 2
    ? NO_FEATURES
    : { shapes: [createLineFeature('dashedLine', path, COLORS.dangerOnDark)], labels: [] };
}

export function buildRepairFeatures(repair: RingRepair | null): FeatureSet {
  if (!repair) return NO_FEATURES;
  const loopFeatures = repair.removedLoops
    .filter((loop) => loop.length >= 3)
    .flatMap((loop) => [
      createPolygonFeature('fill', [loop], COLORS.danger),
      createLineFeature('dashedLine', loop.concat(loop[0]), COLORS.white),
    ]);
  return { shapes: loopFeatures.concat(buildRemovedPathFeatures(repair.removedEnding).shapes), labels: [] };
}

export function buildCrossingFeatures(defect: ShapeDefect | null): FeatureSet {
  const crossings = defect?.crossings ?? [];
  return {
    shapes: crossings.map((crossing) => createCircleFeature(crossing, COLORS.danger, CROSSING_RADIUS_PX)),
    labels: crossings.map((crossing) => createLabelFeature(crossing, '!', 'center', -2)),
  };
}
