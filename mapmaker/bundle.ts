import { rm } from 'node:fs/promises';
import path from 'node:path';
import { build, type Plugin } from 'esbuild';

/** Ours, and the small libraries that every command loads: one file is read far sooner than 150. */
const BUNDLED = /^(@(shunlu|turf)?|@mapbox\/polyline|fflate|flatqueue|lru-cache|uuid|zod)(\/|$)/;

const leaveLibrariesOut: Plugin = {
  name: 'leave-libraries-out',
  setup: (bundler) =>
    bundler.onResolve({ filter: /^[@a-z]/ }, ({ path: name, kind, importer }) =>
      kind === 'entry-point' || BUNDLED.test(name) || importer.includes('node_modules')
        ? undefined
        : { external: true }
    ),
};

/** Turns our own TypeScript into JavaScript that plain Node runs. */
export async function bundleForNode(entry: string, outdir: string): Promise<void> {
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: [entry],
    outdir,
    bundle: true,
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    minifyWhitespace: true,
    lineLimit: 200,
    plugins: [leaveLibrariesOut],
  });
}

if (process.argv[1] === import.meta.filename) {
  await bundleForNode(
    path.join(import.meta.dirname, 'cli.ts'),
    path.join(import.meta.dirname, 'dist')
  );
}
