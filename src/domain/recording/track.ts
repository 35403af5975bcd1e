import { computeDistanceM } from '@/src/domain/geometry/computeDistanceM';
import {
  computeEdgeAreaTermM2,
  convertTermSumToSignedAreaM2,
} from '@/src/domain/geometry/computeGeodesicAreaM2';
import type { MeasurementType, Point } from '@/src/types/geometry';
import type { ShapeValues } from '@/src/types/measurement';

const DEPARTURE_RADIUS_M = 25;
const RETURN_RADIUS_M = 10;

/** A track's last point, with running totals over all points up to it. */
export type TrackNode = {
  point: Point;
  previous: Track;
  firstPoint: Point;
  pointCount: number;
  lengthM: number;
  areaTermSumM2: number;
  distanceToStartM: number;
  hasLeftStart: boolean;
  hasReturnedToStart: boolean;
};

/** An immutable linked list, so that appending a point and keeping an earlier version are constant work. */
export type Track = TrackNode | null;

export function appendPoint(track: Track, point: Point): TrackNode {
  const firstPoint = track?.firstPoint ?? point;
  const distanceToStartM = computeDistanceM(point, firstPoint);
  const hasLeftStart = track?.hasLeftStart || distanceToStartM > DEPARTURE_RADIUS_M;
  return {
    point,
    previous: track,
    firstPoint,
    pointCount: (track?.pointCount ?? 0) + 1,
    lengthM: track ? track.lengthM + computeDistanceM(track.point, point) : 0,
    areaTermSumM2: track ? track.areaTermSumM2 + computeEdgeAreaTermM2(track.point, point) : 0,
    distanceToStartM,
    hasLeftStart,
    hasReturnedToStart: track?.hasReturnedToStart || (hasLeftStart && distanceToStartM <= RETURN_RADIUS_M),
  };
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
  return track !== null && track.hasLeftStart && track.distanceToStartM <= RETURN_RADIUS_M;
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
