import { parseCoordinates } from '@/src/domain/formats/parseCoordinates';
import { formatCoordinate } from '@/src/i18n/createFormatter';
import type { Place, Services } from '@/src/types/services';

import { CommandError } from './commandErrors';
import { rejectAfterTimeout } from './rejectAfterTimeout';
import { GeocoderPermissionError } from './serviceErrors';

const SEARCH_TIMEOUT_MS = 8_000;

/** Resolves typed coordinates on the device, and any other query through the geocoder. */
export async function findPlaces({ searchPlaces, clock }: Services, query: string): Promise<Place[]> {
  const parsed = parseCoordinates(query);
  if (parsed.kind === 'coordinate')
    return [{ ...parsed.coordinate, name: formatCoordinate(parsed.coordinate) }];
  if (parsed.kind === 'outOfRange') throw new CommandError(`${parsed.axis}OutOfRange`);
  try {
    return await rejectAfterTimeout(searchPlaces(query.trim()), SEARCH_TIMEOUT_MS, clock);
  } catch (error) {
    throw new CommandError(
      error instanceof GeocoderPermissionError ? 'searchNeedsLocation' : 'searchNeedsConnection',
    );
  }
}
