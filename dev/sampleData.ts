import { DEFAULT_GROUP_ID, PRESET_COLORS } from '@/src/constants/groups';
import { computePerimeterM } from '@/src/domain/geometry/computePathLengthM';
import { createManualPoint } from '@/src/domain/geometry/points';
import { indexById } from '@/src/domain/measurements/changeSets';
import { measureShape } from '@/src/domain/measurements/measureShape';
import type { MeasurementType, Point } from '@/src/types/geometry';
import type { Group, Measurement } from '@/src/types/measurement';
import type { LibraryChangeSet } from '@/src/types/state';

import { computeHash, getFieldCorner, listFieldCorners, type Cell } from './map/farmland';
import { computeDriftM, sampleRoute } from './simulator/sampleRoute';

const DAY_MS = 86_400_000;
const CROPS = ['Wheat', 'Barley', 'Maize', 'Clover', 'Rye', 'Beets', 'Oats'];
const NORTH_GROUP: Group = {
  id: 'sample-north',
  name: 'North',
  colorHex: PRESET_COLORS.red,
  isPreset: true,
  isDefault: false,
  sortIndex: 1,
};

type Sample = Partial<Measurement> & { name: string; type: MeasurementType; points: Point[] };

function createDrawnRing(cell: Cell): Point[] {
  return listFieldCorners(cell).map(createManualPoint);
}

function createWalkedRing(cell: Cell, pointCount: number, nowMs: number): Point[] {
  const corners = listFieldCorners(cell);
  const spacingM = computePerimeterM(corners) / pointCount;
  return Array.from({ length: pointCount }, (_, index) => ({
    ...sampleRoute(corners, index * spacingM, computeDriftM(index * spacingM, 1)),
    accuracyM: 4,
    capturedAt: new Date(nowMs + index * 3_000).toISOString(),
  }));
}

/** The first sample is from `nowMs`, and each further one is a day older. */
export function createSampleChangeSet(samples: Sample[], nowMs: number): LibraryChangeSet {
  const measurements = samples.map((sample, index): Measurement => {
    const createdAt = new Date(nowMs - index * DAY_MS).toISOString();
    const defaults = {
      id: `sample-${sample.name}`,
      description: '',
      groupId: DEFAULT_GROUP_ID,
      colorHex: null,
      createdAt,
      updatedAt: createdAt,
    };
    return { ...defaults, ...sample, ...measureShape({ holes: [], ...sample }) };
  });
  const groups = [NORTH_GROUP].filter((group) => measurements.some(({ groupId }) => groupId === group.id));
  return { measurements: indexById(measurements), groups: indexById(groups) };
}

export function createSampleFarm(nowMs: number): LibraryChangeSet {
  const fence = [getFieldCorner(-1, 0), getFieldCorner(-1, -1), getFieldCorner(0, -1), getFieldCorner(1, -1)];
  return createSampleChangeSet(
    [
      {
        name: 'Home field',
        type: 'area',
        points: createWalkedRing([0, 1], 118, nowMs),
        description: 'Winter wheat. The wet corner by the gate needs a drain.',
      },
      { name: 'Barn meadow', type: 'area', points: createDrawnRing([-1, 1]) },
      { name: 'New fence', type: 'distance', points: fence.map(createManualPoint) },
      { name: 'Well', type: 'marker', points: [createManualPoint(getFieldCorner(1, 0))] },
      { name: 'Long acre', type: 'area', points: createDrawnRing([-1, 0]), groupId: NORTH_GROUP.id },
      {
        name: 'Pond field',
        type: 'area',
        points: createWalkedRing([-1, 2], 104, nowMs),
        groupId: NORTH_GROUP.id,
      },
    ],
    nowMs,
  );
}

/** A square block of fields, of which every fourth is a 300-point walk. */
export function createLargeLibrary(measurementCount: number, nowMs: number): LibraryChangeSet {
  const sideLength = Math.ceil(Math.sqrt(measurementCount));
  const halfSide = Math.floor(sideLength / 2);
  const samples = Array.from({ length: measurementCount }, (_, index): Sample => {
    const cell: Cell = [(index % sideLength) - halfSide, Math.floor(index / sideLength) - halfSide];
    const crop = CROPS[Math.floor(computeHash(...cell, 4) * CROPS.length)];
    return {
      name: `${crop} ${index + 1}`,
      description: `Sown with ${crop.toLowerCase()} in week ${(index % 52) + 1}.`,
      type: 'area',
      points: index % 4 === 0 ? createWalkedRing(cell, 300, nowMs) : createDrawnRing(cell),
      groupId: cell[1] > 0 ? NORTH_GROUP.id : DEFAULT_GROUP_ID,
    };
  });
  return createSampleChangeSet(samples, nowMs);
}
