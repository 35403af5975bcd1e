import { EXPORT_FORMATS } from '@/src/domain/formats/exportFormats';
import { measureShape } from '@/src/domain/measurements/measureShape';

import { createArea } from './geodesy';

export function createExportRecord({
  shape = createArea(),
  name = 'Field A',
  description = '',
  groupName = 'North',
  colorHex = '#FF8000',
} = {}) {
  const timestamp = '2027-01-07T10:00:00.000Z';
  const measurement = {
    ...measureShape(shape),
    id: name,
    name,
    description,
    groupId: groupName,
    colorHex: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
  return { measurement, groupName, colorHex };
}

export function serializeRecords(format, records) {
  return [...EXPORT_FORMATS[format].serialize(records)].join('');
}
