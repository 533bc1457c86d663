import type { Command } from 'commander';
import { operatorAccess } from '../publish/operatorClient';
import { publishMaps } from '../publish/publishMaps';

export function define(command: Command): void {
  command
    .argument('<MAPS>', 'a folder that "shunlu build" wrote')
    .requiredOption('--server <URL>', "the server's address")
    .addHelpText('after', "\nThe operator's token is read from SHUNLU_OPERATOR_TOKEN.")
    .action(async (mapsDir: string, { server }: { server: string }) => {
      const { version, regions } = await publishMaps({
        ...operatorAccess(server),
        mapsDir,
        progress: console.error,
      });
      console.log(`Published ${version}: ${regions.map(({ region }) => region).join(', ')}`);
    });
}
