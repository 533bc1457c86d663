import { test } from '../support/gallery';
import { driverOf } from '../trip.support';

// The car's speed sets how much of each place the map shows.
const VIEWS = {
  xinyi: { view: '3D', speedKmh: 50, position: { lat: 25.03313, lon: 121.5556, headingDeg: 91 } },
  'civic-boulevard': {
    view: '2D',
    speedKmh: 20,
    position: { lat: 25.04492, lon: 121.53484, headingDeg: 100 },
  },
  interchange: {
    view: '2D',
    speedKmh: 90,
    position: { lat: 25.06947, lon: 121.63641, headingDeg: 44 },
  },
  taroko: {
    view: '3D',
    speedKmh: 50,
    position: { lat: 24.15413, lon: 121.62305, headingDeg: 319 },
  },
  magong: { view: '2D', speedKmh: 40, position: { lat: 23.5677, lon: 119.5692, headingDeg: 260 } },
  // With the car off the map, the Map tab shows all that is installed.
  island: { view: '2D', speedKmh: 0, position: { lat: 22.3, lon: 114.17 } },
};

test.skip(!process.env.SHUNLU_SOURCES, 'these are real places');

for (const [name, { view, ...setup }] of Object.entries(VIEWS)) {
  test(name, async ({ app, page, shoot }) => {
    await app.open({ ...setup, timeScale: 0, driving: 'roam' });
    await driverOf(page, app).run(12);
    await page.getByRole('radio', { name: view }).click();
    await shoot(`place-${name}`);
  });
}
