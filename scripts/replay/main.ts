import { readFile } from 'node:fs/promises';
import { parseReplayArguments } from './replayArguments';
import { replayTrace } from './replayTrace';
import { parseTrace } from './trace';

const USAGE = 'Usage: npm run --silent replay -- --target 124-141 [--cues reduced] TRACE.csv';

async function runReplay(): Promise<void> {
  const { tracePath, ...options } = parseReplayArguments(process.argv.slice(2));
  const rows = parseTrace(await readFile(tracePath, 'utf8'));
  console.log(JSON.stringify(await replayTrace(rows, options)));
}

runReplay().catch((error: Error) => {
  console.error(`${error.message}\n${USAGE}`);
  process.exitCode = 1;
});
