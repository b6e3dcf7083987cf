import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import sirv from 'sirv';

/** Builds the dev entry if needed, and serves it on a free loopback port while `work` runs. */
export async function withWebApp<T>(work: (baseURL: string) => Promise<T>): Promise<T> {
  execSync('npm run -s build:web', { stdio: 'inherit' });
  const server = createServer(sirv('dev/dist', { etag: true, single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  try {
    return await work(`http://127.0.0.1:${(server.address() as AddressInfo).port}`);
  } finally {
    server.close();
  }
}
