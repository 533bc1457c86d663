import { regionAt, type Region } from '@shunlu/engine/geo/coverage';
import type { LatLon } from '@shunlu/engine/geo/point';
import { TILES } from '@shunlu/engine/tiles/schema';
import type { OsmWay, Polygon } from '../osm/feature';
import { joinRings } from '../osm/polygons';
import type { District, Districts } from '../sources/districts';
import type { Drawing } from './drawing';
import { measureRing } from './outlines';

/** A coastline that encloses less of the districts' land than this has been cut by the extract. */
const LEAST_ENCLOSED_SHARE = 0.8;
const BORDER_ZOOMS = [7, 12] as const;

const areaOf = (polygons: Polygon[]) =>
  polygons.reduce((sum, [ring]) => sum + measureRing(ring).areaM2, 0);

export class Coastline {
  private readonly ways: (readonly number[])[] = [];
  private readonly positions = new Map<number, LatLon | undefined>();

  collect(way: OsmWay): void {
    if (way.tags.natural !== 'coastline') return;
    this.ways.push([...way.refs]);
    way.positions().forEach((position, i) => this.positions.set(way.refs[i], position));
  }

  /** The rings that close. The mainland's shore, which a Taiwan extract cuts, does not. */
  islands(): Polygon[] {
    return joinRings(this.ways)
      .map((refs) => refs.map((ref) => this.positions.get(ref)))
      .filter((ring): ring is LatLon[] => !ring.includes(undefined))
      .map((ring) => [ring]);
  }
}

/** Land from the coastline where the extract has all of it, and otherwise from the districts. */
export function drawLand(
  drawing: Drawing,
  region: Region,
  coastline: Coastline,
  districts: Districts
): void {
  const inRegion = ([ring]: Polygon) => regionAt(measureRing(ring).centre) === region;
  const islands = coastline.islands().filter(inRegion);
  const governed = districts.land().filter(inRegion);
  const whole = areaOf(islands) >= LEAST_ENCLOSED_SHARE * areaOf(governed);
  for (const polygon of whole ? islands : governed) drawing.add('land', polygon, {}, TILES.minZoom);
}

/** The stretches of district border that have another county on their far side. */
export function drawCountyBorders(drawing: Drawing, districts: readonly District[]): void {
  const countyBeside = new Map<string, string>();
  for (const { county, polygons } of districts) {
    for (const ring of polygons.flat()) {
      const runs: LatLon[][] = [[ring[0]]];
      for (let i = 1; i < ring.length; i++) {
        // The same for a piece whichever way it is walked.
        const piece = `${ring[i - 1].lat + ring[i].lat},${ring[i - 1].lon + ring[i].lon}`;
        if ((countyBeside.get(piece) ?? county.zh) !== county.zh) runs.at(-1)!.push(ring[i]);
        else runs.push([ring[i]]);
        countyBeside.set(piece, county.zh);
      }
      for (const run of runs) if (run.length > 1) drawing.add('border', [run], {}, ...BORDER_ZOOMS);
    }
  }
}
