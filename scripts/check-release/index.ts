import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundles } from '@/scripts/check-release/bundles';
import { checkNativeProjects } from '@/scripts/check-release/native-projects';

async function main(): Promise<void> {
  const scratch = mkdtempSync(path.join(tmpdir(), 'carbfolio-release-'));
  try {
    await checkNativeProjects(path.join(scratch, 'project'));
    checkBundles(path.join(scratch, 'export'));
  } finally {
    rmSync(scratch, { force: true, recursive: true });
  }
}

void main();
