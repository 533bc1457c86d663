import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { expect, it } from 'vitest';
import { ROOT } from '../../host/cached';
import { scratchDir } from '../../maps/scratch';

function checkout() {
  const dir = scratchDir({});
  mkdirSync(path.join(dir, 'modules/map/view'), { recursive: true });
  for (const file of ['metro.config.js', 'package.json'])
    cpSync(path.join(ROOT, 'client', file), path.join(dir, file));
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(dir, 'node_modules'), 'junction');
  return dir;
}

const cacheOf = (cwd, server) =>
  execFileSync(process.execPath, ['-p', "require('./metro.config').cacheVersion"], {
    cwd,
    env: { ...process.env, EXPO_PUBLIC_SERVER_URL: server },
    encoding: 'utf8',
  });

it('reuses compiled modules only for the same checkout and server', () => {
  const here = checkout();
  const cache = cacheOf(here, 'https://maps.example.org');
  expect(cacheOf(here, 'https://maps.example.org')).toBe(cache);
  expect(cacheOf(here, 'https://staging.example.org')).not.toBe(cache);
  expect(cacheOf(checkout(), 'https://maps.example.org')).not.toBe(cache);
});
