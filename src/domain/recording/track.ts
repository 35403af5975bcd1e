import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import {
  computeEdgeAreaTermM2,
  convertTermSumToSignedAreaM2,
} from '@/src/domain/geometry/computeGeodesicAreaM2';
import type { MeasurementType, Point } from '@/src/types/geometry';
import type { ShapeValues } from '@/src/types/measurement';

const DEPARTURE_RADIUS_M = 12;

/** The radius of a return is this fraction of the farthest distance from the start, up to the maximum. */
const RETURN_RADIUS_FRACTION = 0.3;
const MAX_RETURN_RADIUS_M = 10;

/** A track's last point, with running totals over all points up to it. */
export type TrackNode = {
  point: Point;
  previous: Track;
  firstPoint: Point;
  pointCount: number;
  lengthM: number;
  areaTermSumM2: number;
  distanceToStartM: number;
  maxDistanceToStartM: number;
  /** The nearest approach to the start during the latest return to it. */
  lapEnd: { pointCount: number; distanceToStartM: number } | null;
};

/** An immutable linked list, so that appending a point and keeping an earlier version are constant work. */
export type Track = TrackNode | null;

export function appendPoint(track: Track, point: Point): TrackNode {
  const firstPoint = track?.firstPoint ?? point;
  const distanceToStartM = computeDistanceM(point, firstPoint);
  const node = {
    point,
    previous: track,
    firstPoint,
    pointCount: (track?.pointCount ?? 0) + 1,
    lengthM: track ? track.lengthM + computeDistanceM(track.point, point) : 0,
    areaTermSumM2: track ? track.areaTermSumM2 + computeEdgeAreaTermM2(track.point, point) : 0,
    distanceToStartM,
    maxDistanceToStartM: Math.max(track?.maxDistanceToStartM ?? 0, distanceToStartM),
    lapEnd: track?.lapEnd ?? null,
  };
  if (
    isBackAtStart(node) &&
    (!node.lapEnd || !isBackAtStart(track) || distanceToStartM < node.lapEnd.distanceToStartM)
  ) {
    node.lapEnd = { pointCount: node.pointCount, distanceToStartM };
  }
  return node;
}

export function createTrack(points: readonly Point[]): Track {
  return points.reduce<Track>(appendPoint, null);
}

export function listTrackPoints(track: Track): Point[] {
  const points: Point[] = [];
  for (let node = track; node; node = node.previous) points.push(node.point);
  return points.reverse();
}

export function isBackAtStart(track: Track): boolean {
  if (!track || track.maxDistanceToStartM <= DEPARTURE_RADIUS_M) return false;
  return (
    track.distanceToStartM <=
    Math.min(MAX_RETURN_RADIUS_M, RETURN_RADIUS_FRACTION * track.maxDistanceToStartM)
  );
}

/** The values of the track so far, from its running totals. */
export function computeTrackValues(track: Track, type: MeasurementType): ShapeValues {
  const lengthM = track?.lengthM ?? 0;
  if (type !== 'area') return { areaM2: null, perimeterM: null, lengthM };
  if (!track || track.pointCount < 3) return { areaM2: 0, perimeterM: lengthM, lengthM: null };
  const termSumM2 = track.areaTermSumM2 + computeEdgeAreaTermM2(track.point, track.firstPoint);
  return {
    areaM2: Math.abs(convertTermSumToSignedAreaM2(termSumM2)),
    perimeterM: lengthM + track.distanceToStartM,
    lengthM: null,
  };
}
