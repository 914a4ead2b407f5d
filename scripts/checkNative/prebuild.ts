import { cpSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { runCommand } from './runCommand';

const PREBUILD_INPUTS = ['app.config.ts', 'package.json', 'assets/images', 'plugins', 'targets'];

/** Works on a copy, because prebuild writes to ios/, android/, targets/ and package.json. */
export function generateNativeProjects(outputDirectory: string): void {
  for (const inputPath of PREBUILD_INPUTS) {
    cpSync(inputPath, join(outputDirectory, inputPath), {
      recursive: true,
      // The output of an earlier prebuild would hide a failure to generate the watch icon.
      filter: (sourcePath) => !sourcePath.endsWith('Assets.xcassets'),
    });
  }
  symlinkSync(resolve('node_modules'), join(outputDirectory, 'node_modules'));
  runCommand('npx', ['expo', 'prebuild', '--no-install'], outputDirectory);
}
