import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import { runExpo } from '@/scripts/check-release/expo';

const HERMES_MAGIC = 'c61fbc03';
const UNSHIPPED = /^(dev|test|scripts)\/|\.test\.tsx?$/;
const ADAPTERS = [
  'modules/house-banner/index.tsx',
  'modules/store-billing/index.ts',
  'services/platform/crash-reports.ts',
  'services/platform/date-picker.tsx',
  'services/platform/documents.ts',
  'services/platform/notifier.ts',
];

const metadataSchema = z.object({
  fileMetadata: z.record(z.enum(['ios', 'android']), z.object({ bundle: z.string() })),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });
const readJson = (file: string): unknown => JSON.parse(readFileSync(file, 'utf8'));

export function checkBundles(folder: string): void {
  runExpo('cli', ['export', '-p', 'ios', '-p', 'android', '--source-maps', '--output-dir', folder]);
  const { fileMetadata } = metadataSchema.parse(readJson(path.join(folder, 'metadata.json')));

  for (const [platform, { bundle }] of Object.entries(fileMetadata)) {
    const file = path.join(folder, bundle);
    const bytes = readFileSync(file);
    assert.equal(bytes.toString('hex', 0, 4), HERMES_MAGIC, `${platform} is not Hermes bytecode`);

    const sources = sourceMapSchema
      .parse(readJson(`${file}.map`))
      .sources.map((source) => source.replace(/^\//, ''));
    // Finding the adapters also proves that paths have the form that UNSHIPPED expects.
    const missing = ADAPTERS.filter((adapter) => !sources.includes(adapter));
    assert.deepEqual(missing, [], `${platform} lacks ${missing.join(', ')}`);
    const strays = sources.filter((source) => UNSHIPPED.test(source));
    assert.deepEqual(strays, [], `${platform} ships ${strays.join(', ')}`);

    console.log(
      `${platform}: ${sources.length} modules, ${(bytes.length / 1e6).toFixed(1)} MB of bytecode, none from dev/ or test/`,
    );
  }
}
