import type { Measurement } from '@/src/types/measurement';

import { translate } from './translate';

/** Names one measurement, or counts several, inside a sentence. */
export function describeSubject(measurements: Measurement[]): string {
  return measurements.length === 1
    ? translate('library.quotedName', { name: measurements[0].name })
    : translate('common.measurementCount', { count: measurements.length });
}

export function describeSource({ type, source }: Measurement): string {
  return translate(type === 'marker' ? `common.markerSources.${source}` : `common.sources.${source}`);
}
