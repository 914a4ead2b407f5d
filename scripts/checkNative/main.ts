import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { checkAndroidProject } from './androidChecks';
import { checkProductionBundle } from './bundleChecks';
import { checkIosProject } from './iosChecks';
import { checkLinking } from './linkingChecks';
import { generateNativeProjects } from './prebuild';
import { checkPrivacyLink } from './privacyLinkChecks';
import { checkNativeSyntax } from './syntaxChecks';
import { checkWatchTarget } from './watchChecks';

checkNativeSyntax();
checkPrivacyLink();

const projectDirectory = mkdtempSync(join(tmpdir(), 'check-native-'));
try {
  generateNativeProjects(projectDirectory);
  checkAndroidProject(projectDirectory);
  checkIosProject(projectDirectory);
  checkWatchTarget(projectDirectory);
  checkLinking(join(projectDirectory, 'codegen'));
} finally {
  rmSync(projectDirectory, { recursive: true });
}

checkProductionBundle('ios');
checkProductionBundle('android');
