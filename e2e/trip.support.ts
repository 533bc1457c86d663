import { expect } from './support/fixtures';

const dev = (page, method, ...args) =>
  page.evaluate(([name, values]) => window.shunluDev[name](...values), [method, args]);

/** What a driver does, and what the simulated car does, in the journeys and the gallery. */
export function driverOf(page, app) {
  const driver = {
    set: (controls) => dev(page, 'set', controls),
    setPosition: (pose) => dev(page, 'setPosition', pose),
    /** Skips Search and Place detail. */
    previewPoint: (point) =>
      dev(page, 'previewRoute', {
        id: 'point',
        name: '',
        address: '',
        category: 'coordinates',
        ...point,
      }),
    leaveRoute: () => dev(page, 'leaveRoute'),
    run: (seconds) => dev(page, 'run', seconds),
    spoken: () => dev(page, 'spoken'),
    tones: () => dev(page, 'tones'),
    route: () => page.evaluate(() => window.shunluDev.store.getState().trip.journey.route),

    /** Drives until `reached`, which runs in the page, is true of the view. Fails if it never is. */
    async driveUntil(reached, maxSeconds = 5400) {
      const view = await page.evaluate(`window.shunluDev.runUntil(${reached}, ${maxSeconds})`);
      expect(reached(view), `${reached}`).toBeTruthy();
      return view;
    },

    async previewRouteTo(query, name) {
      await app.openPlace(query, name);
      await app.button(/^(Navigate|導航)$/).click();
    },

    /** The first Start, which offers background guidance. */
    async start() {
      await app.button(/^(Start|開始導航)$/).click();
      await app.button(/^(Turn on|開啟)$/).click();
      await expect(page.getByTestId('next-turn')).toBeVisible();
    },
  };
  return driver;
}
