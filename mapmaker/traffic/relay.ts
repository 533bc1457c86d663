import type { CameraStatus } from '@shunlu/engine/traffic/cameraStatus';
import { operatorClient, type OperatorAccess } from '../publish/operatorClient';
import type { Feed } from './feeds';

/** The bureaus renew their readings once a minute. */
export const RELAY_INTERVAL_MS = 60_000;

export interface Round {
  /** Absent if no feed could be read, in which case the server keeps what it has. */
  sent?: CameraStatus[];
  failures: Error[];
}

/**
 * Gives a function that reads every feed and sends their records. A feed that fails keeps its last
 * ones, which phones ignore once they are old. A failure to send is thrown.
 */
export function relayOf(feeds: Feed[], access: OperatorAccess): () => Promise<Round> {
  const server = operatorClient(access);
  const latest: CameraStatus[][] = [];
  return async () => {
    const readings = await Promise.allSettled(
      feeds.map(async (feed, index) => (latest[index] = await feed()))
    );
    const failures = readings.flatMap((each) => (each.status === 'rejected' ? each.reason : []));
    if (failures.length === feeds.length) return { failures };
    const sent = latest.flat();
    await server.put('/cameras/status', sent);
    return { sent, failures };
  };
}
