import { bearingDeg, type LatLon } from '@shunlu/engine/geo/point';
import { decodePolyline } from '@shunlu/engine/routing/polyline';
import type { Feature } from 'geojson';
import type { GeoJSONSource, Map as MapLibre, Point } from 'maplibre-gl';
import type { CarFix, Scene } from '../bridge';
import { ZOOMS, metresPerPoint } from '../motion/framing';
import type { Track } from '../motion/track';
import { inkAt, type Ink } from '../style/inks';
import type { Expression, Overlay } from '../style/parts';
import { routeLayers } from '../style/routes';

const ARROW = { firstZoom: 13, beforePoints: 36, afterPoints: 28 };
/** Half of the least that a thumb can hit. */
const TAP_REACH_POINTS = 24;

const point = ({ lat, lon, ...properties }: LatLon): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: [lon, lat] },
});

const line = (points: LatLon[], properties = {}): Feature => ({
  type: 'Feature',
  properties,
  geometry: { type: 'LineString', coordinates: points.map(({ lat, lon }) => [lon, lat]) },
});

function turnArrows(track: Track, atM: number): Feature[] {
  const arrows: Feature[] = [];
  for (let zoom = ARROW.firstZoom; zoom <= ZOOMS.most; zoom++) {
    const scale = metresPerPoint(zoom, track.at(atM).lat);
    const tipM = Math.min(atM + ARROW.afterPoints * scale, track.line.lengthM);
    const tip = track.at(tipM);
    const head = { ...tip, zoom, headingDeg: bearingDeg(track.at(tipM - 4 * scale), tip) };
    arrows.push(line(track.slice(atM - ARROW.beforePoints * scale, tipM), { zoom }), point(head));
  }
  return arrows;
}

/** What the app lays over the map: routes, the next turn, highlights, cameras and saved places. */
export class Overlays {
  private readonly map: MapLibre;
  private turn?: { track?: Track; stepIndex?: number };

  constructor(map: MapLibre) {
    this.map = map;
    // With terrain, lines lie on the ground, behind any building. Forgetting the buildings' depth
    // just before the route is drawn keeps it in sight.
    const render = (gl: WebGL2RenderingContext) => gl.clear(gl.DEPTH_BUFFER_BIT);
    map.addLayer(
      { id: 'clear depth', type: 'custom', renderingMode: '3d', render },
      routeLayers[0].id
    );
  }

  show(scene: Scene, changed: Partial<Scene>, track: Track | undefined): void {
    if (changed.cameras) this.fill('cameras', scene.cameras.map(point));
    if (changed.saved) this.fill('saved', scene.saved.map(point));
    if (changed.highlights) {
      this.fill(
        'highlights',
        scene.highlights.map((text) => line(decodePolyline(text)))
      );
    }
    if (changed.routes || 'selectedRouteId' in changed) {
      const others = scene.routes.filter(({ id }) => id !== scene.selectedRouteId);
      this.fill(
        'otherRoutes',
        others.map(({ id, polyline }) => line(decodePolyline(polyline), { id }))
      );
      this.fill('route', track ? [line(track.line.points)] : []);
    }
  }

  /** Colours the route by its traffic, fades it behind the car, and marks the next turn. */
  showProgress(track: Track | undefined, car: CarFix | null, night: boolean): void {
    const stepIndex = car?.stepIndex;
    if (track !== this.turn?.track || stepIndex !== this.turn?.stepIndex) {
      this.turn = { track, stepIndex };
      // Setting off and arriving are not turns.
      const atM = stepIndex ? track?.shape.stepsAtM.slice(0, -1)[stepIndex] : undefined;
      this.fill('turn', track && atM !== undefined ? turnArrows(track, atM) : []);
    }
    if (!track) return;

    const stretches = track.stretches(car?.travelledM ?? 0);
    const paint = (layer: string, inks: Ink[]) => {
      const stops = inks.flatMap((name, i) => [stretches[i].share, inkAt(name, night)]);
      const gradient = ['step', ['line-progress'], inkAt(inks[0], night), ...stops] as Expression;
      this.map.setPaintProperty(layer, 'line-gradient', gradient);
    };
    paint(
      'route',
      stretches.map(({ going }) => going)
    );
    paint(
      'route edge',
      stretches.map(({ going }) => `${going}Edge` as const)
    );
  }

  /** The nearest unselected route within a thumb's reach, unless the selected one is as near. */
  routeAt({ x, y }: Point): string | undefined {
    for (let reach = TAP_REACH_POINTS / 4; reach <= TAP_REACH_POINTS; reach *= 2) {
      const [uppermost] = this.map.queryRenderedFeatures(
        [
          [x - reach, y - reach],
          [x + reach, y + reach],
        ],
        { layers: ['route', 'otherRoutes'] }
      );
      if (uppermost) return uppermost.properties.id;
    }
    return undefined;
  }

  private fill(overlay: Overlay, features: Feature[]): void {
    void this.map
      .getSource<GeoJSONSource>(overlay)
      ?.setData({ type: 'FeatureCollection', features });
  }
}
