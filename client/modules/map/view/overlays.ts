import { bearingDeg, type LatLon } from '@shunlu/engine/geo/point';
import { decodePolyline } from '@shunlu/engine/routing/polyline';
import type { Feature } from 'geojson';
import type { GeoJSONSource, Map as MapLibre, Point } from 'maplibre-gl';
import type { CarFix, Scene } from '../bridge';
import { ZOOMS, metresPerPoint } from '../motion/framing';
import type { Relief } from '../motion/relief';
import type { Track } from '../motion/track';
import type { Overlay } from '../style/parts';
import { routeLayers } from '../style/routes';

const ARROW = { firstZoom: 13, beforePoints: 40, afterPoints: 28 };
/**
 * The kilometre that the car is in is cut into short pieces, which fade one by one. New data or a
 * new gradient on every fix would have the whole map draped over its terrain again.
 */
const PIECE_M = 5;
const PIECES = 200;
/** The kilometre before keeps its own ids, so that it stays faded until it is redrawn. */
const pieceId = (piece: number) => piece % (2 * PIECES);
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

/** Lowest first: where a route crosses itself, the part to be driven next lies on top. */
function routeLines(track: Track, firstPiece: number): Feature[] {
  const startM = (piece: number) => Math.min(piece * PIECE_M, track.line.lengthM);
  const cut = (from: number, to: number, id?: number): Feature[] =>
    track
      .stretches(startM(from), startM(to))
      .map(({ points, level }) => ({ ...line(points, { level }), id }));
  const pieces = Array.from({ length: PIECES }, (_, i) => firstPiece + i);
  const ahead = [
    ...pieces.flatMap((piece) => cut(piece, piece + 1, pieceId(piece))),
    ...cut(firstPiece + PIECES, Infinity),
  ];
  const behind = firstPiece > 0 ? [line(track.slice(0, startM(firstPiece)), { passed: true })] : [];
  return [...behind, ...ahead.reverse()];
}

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

export const reroutes = (changed: Partial<Scene>) =>
  'routes' in changed || 'selectedRouteId' in changed;

/** What the app lays over the map: routes, the next turn, highlights, cameras and saved places. */
export class Overlays {
  private readonly map: MapLibre;
  private shown: { track?: Track; stepIndex?: number; piece: number; first: number } = {
    piece: 0,
    first: 0,
  };

  constructor(map: MapLibre, relief: Relief) {
    this.map = map;
    // With terrain, lines lie on the ground, behind any building. Forgetting the depth of all that
    // is drawn so far keeps the route in sight. Seen through a mountain, it would be only shards.
    const render = (gl: WebGL2RenderingContext) => {
      if (!relief.isMountainous) gl.clear(gl.DEPTH_BUFFER_BIT);
    };
    map.addLayer(
      { id: 'clear depth', type: 'custom', renderingMode: '3d', render },
      routeLayers[0].id
    );
  }

  show(scene: Scene, changed: Partial<Scene>): void {
    if (changed.cameras) this.fill('cameras', scene.cameras.map(point));
    if (changed.saved) this.fill('saved', scene.saved.map(point));
    if (changed.highlights) {
      this.fill(
        'highlights',
        scene.highlights.map((text) => line(decodePolyline(text)))
      );
    }
    if (reroutes(changed)) {
      const others = scene.routes.filter(({ id }) => id !== scene.selectedRouteId);
      this.fill(
        'otherRoutes',
        others.map(({ id, polyline }) => line(decodePolyline(polyline), { id }))
      );
    }
  }

  /** Draws the selected route, faded behind the car and with an arrow on its next turn. */
  showRoute(track: Track | undefined, car: CarFix | null): void {
    const before = this.shown;
    const stepIndex = car?.stepIndex;
    const piece = Math.floor((car?.travelledM ?? 0) / PIECE_M);
    const first = piece - (piece % PIECES);
    this.shown = { track, stepIndex, piece, first };

    if (track !== before.track || stepIndex !== before.stepIndex) {
      // Setting off and arriving are not turns.
      const atM = stepIndex ? track?.shape.stepsAtM.slice(0, -1)[stepIndex] : undefined;
      this.fill('turn', track && atM !== undefined ? turnArrows(track, atM) : []);
    }
    const recut = track !== before.track || first !== before.first;
    if (recut) this.fill('route', track ? routeLines(track, first) : []);
    const end = recut ? first + PIECES : Math.max(piece, before.piece);
    for (let i = recut ? first : Math.min(piece, before.piece); i < end; i++) {
      this.map.setFeatureState({ source: 'route', id: pieceId(i) }, { passed: i < piece });
    }
  }

  /** Dots from where the road ends to a place that lies off it. */
  showWalk(track: Track | undefined, pin: LatLon | null): void {
    this.fill('walk', track && pin ? [line([track.at(track.line.lengthM), pin])] : []);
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
