import Papa from 'papaparse';
import type { LocationSample } from '../../src/domain/ride';

const COLUMNS = ['t_s', 'bpm', 'lat', 'lon', 'speed_mps', 'accuracy_m', 'altitude_m'] as const;
const DEFAULT_ACCURACY_M = 5;

/** One second of a recorded ride. A gap in `tSec` between two rows is a pause. */
export interface TraceRow {
  tSec: number;
  bpm: number | null;
  fix: Omit<LocationSample, 't'> | null;
}

function parseRow(cells: string[], lineNumber: number, minSec: number): TraceRow {
  function createError(message: string): Error {
    return new Error(`Trace line ${lineNumber}: ${message}`);
  }

  function readNumber(column: (typeof COLUMNS)[number]): number | null {
    const cell = cells[COLUMNS.indexOf(column)];
    if (!cell) return null;
    if (Number.isFinite(Number(cell))) return Number(cell);
    throw createError(`${column} must be a number or empty, received "${cell}"`);
  }

  function readFix(): TraceRow['fix'] {
    const lat = readNumber('lat');
    const lon = readNumber('lon');
    if (lat === null) return null;
    if (lon === null) throw createError('lon must not be empty when lat is set');
    return {
      lat,
      lon,
      speedMps: readNumber('speed_mps'),
      accuracyM: readNumber('accuracy_m') ?? DEFAULT_ACCURACY_M,
      altitudeM: readNumber('altitude_m'),
    };
  }

  if (cells.length !== COLUMNS.length) {
    throw createError(`expected ${COLUMNS.length} fields, received ${cells.length}`);
  }
  const tSec = readNumber('t_s');
  if (tSec === null || !Number.isInteger(tSec) || tSec < minSec) {
    throw createError(`t_s must be an integer of at least ${minSec}, received "${cells[0]}"`);
  }
  return { tSec, bpm: readNumber('bpm'), fix: readFix() };
}

export function parseTrace(csv: string): TraceRow[] {
  const { data } = Papa.parse<string[]>(csv, { delimiter: ',', transform: (cell) => cell.trim() });
  const [header = [], ...lines] = data;
  if (header.join() !== COLUMNS.join()) {
    throw new Error(`Trace line 1: the header must be ${COLUMNS.join()}`);
  }
  const rows: TraceRow[] = [];
  for (const [index, cells] of lines.entries()) {
    const minSec = (rows.at(-1)?.tSec ?? -1) + 1;
    if (cells.some((cell) => cell !== '')) rows.push(parseRow(cells, index + 2, minSec));
  }
  if (rows.length === 0) throw new Error('The trace has no rows');
  return rows;
}
