import type { Command } from 'commander';
import { fetchSources, type Outcome } from '../fetch/fetchSources';
import { PUBLIC_SOURCES, readSourceTable } from '../fetch/table';

interface FetchCommandOptions {
  out: string;
  photos?: boolean;
  table?: string;
}

function printReport(outcomes: Outcome[]): void {
  const width = Math.max(...outcomes.map(({ path }) => path.length));
  const totals = (['fetched', 'unchanged', 'failed'] as const).map((state) => {
    const alike = outcomes.filter((outcome) => outcome.state === state);
    for (const { path, detail = '' } of alike) {
      console.log(`${state.padEnd(9)}  ${path.padEnd(width)}  ${detail}`.trimEnd());
    }
    return `${alike.length} ${state}`;
  });
  console.log(totals.join(', '));
}

export function define(command: Command): void {
  command
    .requiredOption('--out <sources>', 'the sources folder, made if it is absent')
    .option('--photos', "also the attractions' photos, whose licence is yours to clear")
    .option('--table <file>', 'a JSON list of sources to fetch instead of the public ones')
    .action(async ({ out, photos, table }: FetchCommandOptions) => {
      const sources = table === undefined ? PUBLIC_SOURCES : readSourceTable(table);
      const outcomes = await fetchSources({ outDir: out, sources, photos, log: console.error });
      printReport(outcomes);
      const fatal = outcomes.find(({ state, required }) => required && state === 'failed');
      if (fatal) throw new Error(`${fatal.path}: ${fatal.detail}`);
    });
}
