import { execSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

// Exports the dev entry to dev/dist, unless that was already built from these very sources.
const FOLDERS = [
  'app',
  'assets',
  'components',
  'constants',
  'dev',
  'domain',
  'hooks',
  'modules',
  'services',
];
const NOT_SOURCE = /(^|[\\/])(dist|\.expo|node_modules)([\\/]|$)|\.test\./;
const STAMP = 'dev/dist/sources.sha256';

const files = FOLDERS.flatMap((folder) =>
  readdirSync(folder, { encoding: 'utf8', recursive: true }).map((name) => path.join(folder, name)),
)
  .filter((file) => !NOT_SOURCE.test(file) && statSync(file).isFile())
  .sort();

const hash = createHash('sha256');
for (const file of ['app.json', 'babel.config.js', 'package-lock.json', ...files])
  hash.update(file).update(readFileSync(file));
const digest = hash.digest('hex');

if (!existsSync(STAMP) || readFileSync(STAMP, 'utf8') !== digest) {
  execSync('npm run -s expo -- export -p web dev', {
    stdio: ['ignore', process.stderr, process.stderr],
  });
  writeFileSync(STAMP, digest);
}
