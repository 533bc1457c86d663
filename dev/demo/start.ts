import { toLatLon } from './plane';

/** Marks the demo's packages, so that the app says what they are. */
export const DEMO_LABEL = '示範地圖 Demo';

/** On 港邊街, heading north toward the boulevard and its viaduct. */
export const DEMO_START = { ...toLatLon([-3800, -330]), headingDeg: 0 };
