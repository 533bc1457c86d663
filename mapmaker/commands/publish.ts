import type { Command } from 'commander';
import { missingParts } from '../build/regionPackage';
import { openMaps } from '../packages/open';
import { operatorAccess } from '../publish/operatorClient';
import { publishMaps } from '../publish/publishMaps';

/** Phones would give up a whole map for it. */
function refusePartialBuild(mapsDir: string): void {
  const built = openMaps(mapsDir).filter((map) => map.has('parts'));
  const missing = [...new Set(built.flatMap(missingParts))].join(',');
  if (missing)
    throw new Error(`${mapsDir}: not a whole map; build the rest with --only ${missing}`);
}

export function define(command: Command): void {
  command
    .argument('<maps>', 'a folder that "shunlu build" wrote')
    .requiredOption('--server <url>', "the server's address")
    .addHelpText('after', "\nThe operator's token is read from SHUNLU_OPERATOR_TOKEN.")
    .action(async (mapsDir: string, { server }: { server: string }) => {
      refusePartialBuild(mapsDir);
      const { version, regions } = await publishMaps({
        ...operatorAccess(server),
        mapsDir,
        progress: console.error,
      });
      console.log(`Published ${version}: ${regions.map(({ region }) => region).join(', ')}`);
    });
}
