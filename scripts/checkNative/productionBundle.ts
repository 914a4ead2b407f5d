import { statSync } from 'node:fs';
import { listFiles, readJson } from './projectFiles';
import { runCommand } from './runCommand';

export type Platform = 'ios' | 'android';

interface ProductionBundle {
  /** The size of the Hermes bytecode, without assets. */
  sizeBytes: number;
  /** Relative to the project root. */
  modulePaths: string[];
}

/** Exports the production entry to the ignored directory `dist/<platform>`. */
export function exportProductionBundle(platform: Platform): ProductionBundle {
  const outputDirectory = `dist/${platform}`;
  const options = ['--platform', platform, '--source-maps', '--output-dir', outputDirectory];
  runCommand('npx', ['expo', 'export', ...options]);

  const [bytecodePath] = listFiles(outputDirectory, '.hbc');
  if (!bytecodePath) throw new Error(`expo export wrote no .hbc file to ${outputDirectory}`);
  const sourceMap = readJson(`${bytecodePath}.map`) as { sources: string[] };
  return {
    sizeBytes: statSync(bytecodePath).size,
    modulePaths: sourceMap.sources.map((path) => path.replace(/^\//, '')),
  };
}
