import type { TrafficService } from '@/services/driving/types';

/** A camera-status feed that gives the same answer each time, or throws it if it is an error. */
export function fixedFeed(answer: unknown): TrafficService {
  return {
    async cameraStatus() {
      if (answer instanceof Error) throw answer;
      return answer;
    },
  };
}
