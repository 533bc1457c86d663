import { fork } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { getHeapStatistics } from 'node:v8';
import { InvalidArgumentError, type Command } from 'commander';
import { buildMaps, type BuildOptions } from '../build/buildMaps';
import { PART_NAMES, type PartName } from '../build/parts';
import { formatReport, inspectMaps } from '../build/report';

/** Node allows itself 2 to 4 GB of heap, and the limit can be raised only as it starts. */
const HEAP_MB = 8192;
/** Room for a whole block of an extract to be read and dropped between two collections. */
const YOUNG_HEAP_MB = 64;
const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

/** Of each list in the report, on the terminal. */
const LINES_SHOWN = 5;

type Options = Pick<BuildOptions, 'mapVersion' | 'previous' | 'label' | 'only' | 'force'>;

function parseParts(text: string): PartName[] {
  const names = text.split(',').map((name) => name.trim() as PartName);
  if (names.every((name) => PART_NAMES.includes(name))) return names;
  throw new InvalidArgumentError(`The parts are ${PART_NAMES.join(', ')}.`);
}

async function rerunWithMoreHeap(): Promise<void> {
  const execArgv = [
    ...process.execArgv,
    `--max-old-space-size=${HEAP_MB}`,
    `--max-semi-space-size=${YOUNG_HEAP_MB}`,
  ];
  const child = fork(process.argv[1], process.argv.slice(2), { execArgv });
  for (const stop of STOP_SIGNALS) process.once(stop, () => child.kill(stop));
  const [code, signal] = await once(child, 'exit');
  const cause = STOP_SIGNALS.includes(signal) ? '' : '; it may have run out of memory';
  if (signal) throw new Error(`the build was stopped by ${signal}${cause}`);
  process.exitCode = code;
}

async function build(sourcesDir: string, { out, ...options }: Options & { out: string }) {
  if (getHeapStatistics().heap_size_limit < HEAP_MB * 2 ** 20) return rerunWithMoreHeap();
  // When the command that started this process is killed, the build must not carry on unseen.
  process.once('disconnect', () => process.exit(1)).channel?.unref();

  const onProgress = (message: string) =>
    console.error(`${Math.round(process.uptime())} s`.padStart(6), message);
  const { rejected } = await buildMaps({ ...options, sourcesDir, outDir: out, onProgress });
  const info = await inspectMaps(out);
  const reportFile = path.join(out, 'report.txt');
  writeFileSync(reportFile, formatReport(info, rejected));
  console.log(formatReport(info, rejected, LINES_SHOWN));
  console.log(`The whole report is in ${reportFile}.`);
}

export function define(command: Command): void {
  command
    .argument('<sources>', 'a folder with osm/*.osm.pbf, and any of the other sources')
    .requiredOption('--out <maps>', 'the folder for the packages')
    .option('--map-version <version>', "the map's version (default: its date and a checksum)")
    .option('--previous <maps>', 'the build before, to list new roads and guard against losses')
    .option(
      '--only <parts>',
      `make only these, and keep the rest: ${PART_NAMES.join(', ')}`,
      parseParts
    )
    .option('--label <text>', 'a word that the app shows beside the version')
    .option('--force', 'write the packages whatever is lost of the build before')
    .action(build);
}
