import type { Fix } from '@/src/types/recording';
import { parse } from 'csv-parse/sync';

const REQUIRED_COLUMNS = ['elapsedS', 'lat', 'lon', 'accuracyM'] as const;
const COLUMNS = [...REQUIRED_COLUMNS, 'speedMps'] as const;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;

type Column = (typeof COLUMNS)[number];
type Row = { lineNumber: number; values: string[] };

function parseRows(text: string): Row[] {
  const rows: Row[] = [];
  parse(text, {
    bom: true,
    trim: true,
    delimiter: [',', ';', '\t'],
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_records_with_empty_values: true,
    on_record: (values, { lines }) => {
      rows.push({ lineNumber: lines, values });
      return null;
    },
  });
  return rows;
}

/** Returns the column that each header value names; undefined for an extra column. */
function parseHeader({ lineNumber, values }: Row): (Column | undefined)[] {
  const columns = values.map((value) => COLUMNS.find((name) => name.toLowerCase() === value.toLowerCase()));
  const missingColumns = REQUIRED_COLUMNS.filter((column) => !columns.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `Line ${lineNumber}: the header lacks ${missingColumns.join(', ')}. Expected the UTF-8 header ` +
        `"${COLUMNS.join()}", found ${JSON.stringify(values.join().slice(0, 80))}.`,
    );
  }
  const duplicateColumn = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (duplicateColumn) throw new Error(`Line ${lineNumber}: the header repeats ${duplicateColumn}.`);
  return columns;
}

function parseFix({ lineNumber, values }: Row, columns: (Column | undefined)[], startMs: number): Fix {
  if (values.length !== columns.length) {
    const hint = values.length > columns.length ? ' The decimal separator must be a period.' : '';
    throw new Error(`Line ${lineNumber}: expected ${columns.length} values, found ${values.length}.${hint}`);
  }
  const getValue = (column: Column): string => values[columns.indexOf(column)] ?? '';
  const parseNumber = (column: Column): number => {
    const value = getValue(column);
    if (DECIMAL_PATTERN.test(value)) return Number(value);
    throw new Error(`Line ${lineNumber}: ${column} must be a number such as 12.5, found "${value}".`);
  };
  return {
    timestampMs: startMs + Math.round(parseNumber('elapsedS') * 1_000),
    lat: parseNumber('lat'),
    lon: parseNumber('lon'),
    accuracyM: getValue('accuracyM') ? parseNumber('accuracyM') : null,
    speedMps: getValue('speedMps') ? parseNumber('speedMps') : null,
  };
}

/**
 * Parses a CSV log into fixes in file order; `elapsedS` 0 becomes `startMs`. Like a device, it passes on
 * fixes that the recorder will reject. Throws an error that names the line when `text` is unreadable.
 */
export function parseWalkLog(text: string, startMs: number): Fix[] {
  const [header = { lineNumber: 1, values: [] }, ...rows] = parseRows(text);
  const columns = parseHeader(header);
  return rows.map((row) => parseFix(row, columns, startMs));
}
