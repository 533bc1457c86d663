import type { Command } from 'commander';
import { formatReport, inspectMaps } from '../build/report';

export function define(command: Command): void {
  command
    .argument('<maps>', 'a folder of packages, whose checksums are checked')
    .option('--json', 'print one JSON object')
    .action(async (mapsDir: string, { json }: { json?: boolean }) => {
      const info = await inspectMaps(mapsDir);
      process.stdout.write(json ? JSON.stringify(info) + '\n' : formatReport(info));
    });
}
