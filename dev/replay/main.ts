import { getErrorMessage } from '@/services/serviceErrors';
import { MAX_NAME_LENGTH } from '@/src/constants/limits';
import { truncateText } from '@/src/domain/measurements/textFields';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { parseWalkLog } from './parseWalkLog';
import { replayWalk } from './replayWalk';

const USAGE =
  'Usage: npm run --silent replay -- [--type area|distance] [--name TEXT] [--export geojson|kml] LOG.csv...';

function reportError(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

async function runReplayCommand(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: {
      type: { type: 'string', default: 'area' },
      name: { type: 'string' },
      export: { type: 'string' },
    },
  });
  const { type, export: exportFormat } = values;
  if (type !== 'area' && type !== 'distance')
    throw new Error(`--type must be area or distance, found "${type}".`);
  if (exportFormat !== undefined && exportFormat !== 'geojson' && exportFormat !== 'kml') {
    throw new Error(`--export must be geojson or kml, found "${exportFormat}".`);
  }
  if (files.length === 0) throw new Error('Expected at least one log file.');

  for (const file of files) {
    try {
      const startMs = Date.now();
      const name = values.name ?? truncateText(path.parse(file).name, MAX_NAME_LENGTH);
      const fixes = parseWalkLog(await readFile(file, 'utf8'), startMs);
      const { report, exportedText } = await replayWalk(fixes, { type, name, startMs, exportFormat });
      process.stdout.write(exportedText ?? `${JSON.stringify({ file, ...report })}\n`);
    } catch (error) {
      reportError(`${file}: ${getErrorMessage(error)}`);
    }
  }
}

runReplayCommand().catch((error: unknown) => reportError(`${getErrorMessage(error)}\n${USAGE}`));
