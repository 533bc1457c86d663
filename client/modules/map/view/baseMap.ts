import type { LatLon } from '@shunlu/engine/geo/point';
import * as maplibre from 'maplibre-gl';
import type { Pose, Scene, ViewRequests } from '../bridge';
import { ZOOMS } from '../motion/framing';
import { TILE_SOURCES, mapStyle } from '../style/mapStyle';
import type { StyleState } from '../style/parts';
import { Archives } from './archives';
import texts from './maplibre.generated.json';
import { SPRITE_PIXEL_RATIO, drawSprite } from './sprites';

/** A third pixel to the point more than doubles the work, and can't be seen from a driver's seat. */
const MOST_PIXEL_RATIO = 2;
const MOST_TILT_DEG = 78;
/** A little wider than MapLibre's own, which brings the horizon into a tilted view. */
const FIELD_OF_VIEW_DEG = 45;
/** The centre stays over the four regions and the sea between them. */
const LIMITS = { west: 117.5, south: 21, east: 123, north: 27 };

maplibre.setWorkerUrl(URL.createObjectURL(new Blob([texts.worker], { type: 'text/javascript' })));

/** In a browser several maps share one page, and each needs a protocol of its own. */
let mapsOpened = 0;

const clamp = (value: number, least: number, most: number) =>
  Math.min(Math.max(value, least), most);

/** MapLibre with our style and the installed tiles. It draws only when its owner says so. */
export class BaseMap extends maplibre.Map {
  /** Something has changed since the last drawing. */
  stale = true;
  onStale?: () => void;
  private archives!: Archives;
  private posed?: string;

  static open(container: HTMLElement, scene: Scene, state: StyleState, app: ViewRequests): BaseMap {
    const protocol = `shunlu${++mapsOpened}`;
    const archives = new Archives(protocol, app);
    archives.install(scene.archives);
    maplibre.addProtocol(protocol, async ({ url }) => ({ data: await archives.load(url) }));

    const map = new BaseMap({
      container,
      style: mapStyle((section) => archives.addressOf(section)),
      globalState: state,
      // A test validates the style, which spares every launch the work.
      validateStyle: false,
      attributionControl: false,
      locale: { 'Map.Title': scene.words.map },
      pixelRatio: Math.min(devicePixelRatio, MOST_PIXEL_RATIO),
      minZoom: ZOOMS.least,
      maxZoom: ZOOMS.most,
      maxPitch: MOST_TILT_DEG,
      // The route is drawn through whatever stands before it, so on a skirt it would show as a shard.
      terrainSkirtLength: 'none',
      renderWorldCopies: false,
      boxZoom: false,
      transformConstrain: ({ lng, lat }, zoom) => ({
        center: new maplibre.LngLat(
          clamp(lng, LIMITS.west, LIMITS.east),
          clamp(lat, LIMITS.south, LIMITS.north)
        ),
        zoom: clamp(zoom, ZOOMS.least, ZOOMS.most),
      }),
    });
    map.archives = archives;
    map.setVerticalFieldOfView(FIELD_OF_VIEW_DEG);
    map.setMissingStyleImageResolver(async (id) => {
      const sprite = await drawSprite(id);
      if (map.style && !map.hasImage(id))
        map.addImage(id, sprite, { pixelRatio: SPRITE_PIXEL_RATIO });
    });
    map.on('move', () => (map.posed = undefined));
    map.once('remove', () => maplibre.removeProtocol(protocol));
    return map;
  }

  override triggerRepaint(): void {
    this.stale = true;
    this.onStale?.();
  }

  drawIfStale(): void {
    if (!this.stale) return;
    this.stale = false;
    this.redraw();
  }

  /** The old tiles stay on the screen until the new ones are ready. */
  install(archives: Scene['archives']): void {
    const sources = Object.entries(TILE_SOURCES);
    const before = sources.map(([, section]) => this.archives.addressOf(section));
    this.archives.install(archives);
    sources.forEach(([source, section], index) => {
      const address = this.archives.addressOf(section);
      if (address !== before[index])
        this.getSource<maplibre.VectorTileSource>(source)?.setTiles([address]);
    });
  }

  setStyleState(state: StyleState): void {
    const before = this.getGlobalState();
    for (const [name, value] of Object.entries(state)) {
      if (value !== before[name]) this.setGlobalStateProperty(name, value);
    }
  }

  raiseGround(raised: boolean): void {
    if (raised !== Boolean(this.getTerrain()))
      this.setTerrain(raised ? { source: 'ground' } : null);
  }

  readonly heightAt = (point: LatLon) => this.queryTerrainElevation(point) ?? 0;

  getSize(): { width: number; height: number } {
    const { width, height } = this.getCanvas().style;
    return { width: parseFloat(width), height: parseFloat(height) };
  }

  getPose(): Pose {
    const { width, height } = this.getSize();
    const { top = 0, right = 0, bottom = 0, left = 0 } = this.getPadding();
    const { lat, lng: lon } = this.getCenter();
    return {
      lat,
      lon,
      zoom: this.getZoom(),
      bearing: this.getBearing(),
      pitch: this.getPitch(),
      focusX: 0.5 + (left - right) / width / 2,
      focusY: 0.5 + (top - bottom) / height / 2,
    };
  }

  /** The same pose again draws nothing. */
  setPose(pose: Pose): void {
    const posed = JSON.stringify(pose);
    if (posed === this.posed) return;
    const { lat, lon, zoom, bearing, pitch } = pose;
    const { width, height } = this.getSize();
    const [x, y] = [(pose.focusX * 2 - 1) * width, (pose.focusY * 2 - 1) * height];
    const [top, right, bottom, left] = [y, -x, -y, x].map((side) => Math.max(side, 0));
    this.jumpTo({
      center: [lon, lat],
      zoom,
      bearing,
      pitch,
      padding: { top, right, bottom, left },
    });
    this.posed = posed;
  }
}
