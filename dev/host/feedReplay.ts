import path from 'node:path';
import type { CameraStatus } from '@shunlu/engine/traffic/cameraStatus';
import type { OperatorAccess } from '@shunlu/mapmaker/publish/operatorClient';
import { savedFeeds, type Feed } from '@shunlu/mapmaker/traffic/feeds';
import { RELAY_INTERVAL_MS, relayOf } from '@shunlu/mapmaker/traffic/relay';

function withFreshTimes(feed: Feed): Feed {
  return async () => {
    const updatedAt = new Date().toISOString();
    return (await feed()).map((record): CameraStatus => ({ ...record, updatedAt }));
  };
}

/**
 * Sends the readings saved in `SOURCES/freeway` as if they were taken just now: once before it
 * settles, then every minute. Gives the way to stop. With no such files it sends nothing.
 */
export async function replayFeed({
  sourcesDir,
  ...access
}: OperatorAccess & { sourcesDir: string }): Promise<() => void> {
  const relay = relayOf(savedFeeds(path.join(sourcesDir, 'freeway')).map(withFreshTimes), access);
  async function send() {
    const { failures } = await relay().catch((error: Error) => ({ failures: [error] }));
    for (const { message } of failures)
      console.error(`The freeway feed was not replayed: ${message}`);
  }
  await send();
  const timer = setInterval(send, RELAY_INTERVAL_MS).unref();
  return () => clearInterval(timer);
}
