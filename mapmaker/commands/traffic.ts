import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { isFresh, type CameraStatus } from '@shunlu/engine/traffic/cameraStatus';
import type { Command } from 'commander';
import { ServerError, operatorAccess } from '../publish/operatorClient';
import { FREEWAY_BUREAU, PUBLISHERS, liveFeed, savedFeeds, type Feed } from '../traffic/feeds';
import { RELAY_INTERVAL_MS, relayOf, type Round } from '../traffic/relay';

interface TrafficOptions {
  server: string;
  from?: string;
  once?: boolean;
}

function feedsIn(dir: string): Feed[] {
  const feeds = [dir, path.join(dir, 'freeway')].flatMap(savedFeeds);
  if (feeds.length === 0) throw new Error(`${path.join(dir, FREEWAY_BUREAU.live)}: no such file`);
  return feeds;
}

function summaryOf(records: CameraStatus[]): string {
  const count = (wanted: string) => records.filter(({ level }) => level === wanted).length;
  const stale = records.filter((record) => !isFresh(record, Date.now())).length;
  const ignored = stale > 0 ? `. Phones will ignore ${stale} as out of date` : '';
  return `Sections sent: ${records.length}, with ${count('jam')} jammed, ${count('slow')} slow${ignored}`;
}

/** Outlasts any outage of a feed or of the server. Only a refused token ends it. */
async function keepRelaying(relay: () => Promise<Round>): Promise<never> {
  for (;;) {
    const started = new Date();
    const { sent, failures } = await relay().catch((error: Error): Round => {
      if (error instanceof ServerError && error.denied) throw error;
      return { failures: [error] };
    });
    const lines = [...failures.map(({ message }) => message), ...(sent ? [summaryOf(sent)] : [])];
    for (const line of lines) console.error(`${started.toISOString()} ${line}`);
    await sleep(Math.max(0, started.getTime() + RELAY_INTERVAL_MS - Date.now()));
  }
}

export function define(command: Command): void {
  command
    .requiredOption('--server <url>', "the server's address")
    .option('--from <dir>', "read the bureaus' XML files from a folder instead")
    .option('--once', 'send once, instead of every minute')
    .addHelpText('after', "\nThe operator's token is read from SHUNLU_OPERATOR_TOKEN.")
    .action(async ({ server, from, once }: TrafficOptions) => {
      const access = operatorAccess(server);
      const relay = relayOf(from === undefined ? PUBLISHERS.map(liveFeed) : feedsIn(from), access);
      if (!once) return keepRelaying(relay);
      const { sent, failures } = await relay();
      if (sent) console.log(summaryOf(sent));
      if (failures.length > 0) throw failures[0];
    });
}
