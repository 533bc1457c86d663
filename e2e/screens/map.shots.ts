import { test } from '../support/gallery';
import { driverOf } from '../trip.support';

// The car's speed sets how much of each place the map shows.
const VIEWS = {
  xinyi: { view: '3D', speedKmh: 50, position: { lat: 25.03313, lon: 121.5556, headingDeg: 91 } },
  'civic-boulevard': {
    view: '2D',
    speedKmh: 20,
    position: { lat: 25.04467, lon: 121.5345, headingDeg: 100 },
  },
  interchange: {
    view: '2D',
    speedKmh: 90,
    position: { lat: 25.0722, lon: 121.639, headingDeg: 65 },
  },
  taroko: { view: '3D', speedKmh: 80, position: { lat: 24.1577, lon: 121.6105, headingDeg: 290 } },
  magong: { view: '2D', speedKmh: 80, position: { lat: 23.5677, lon: 119.5669, headingDeg: 260 } },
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
