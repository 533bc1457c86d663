import { VectorTile, type VectorTileLayer } from '@mapbox/vector-tile';
import { fromGeojsonVt, fromVectorTileJs } from '@maplibre/vt-pbf';
import { TILES, type TileSection } from '@shunlu/engine/tiles/schema';
import { strToU8 } from 'fflate';
import { PbfReader } from 'pbf';
import { PMTiles } from 'pmtiles';
import type { Scene, ViewRequests } from '../bridge';

/** A layer that covers a whole tile. Every tile starts with it, and open sea has nothing else. */
// prettier-ignore
const SEA = fromGeojsonVt(
  { sea: { features: [{ type: 3, tags: {}, geometry: [[[0, 0], [4096, 0], [4096, 4096], [0, 4096], [0, 0]]] }] } },
  { version: 2, extent: 4096 }
);

/** From far out, one tile holds more than one region. */
function mergeTiles(tiles: Uint8Array[]): Uint8Array {
  const alike = new Map<string, VectorTileLayer[]>();
  for (const bytes of tiles) {
    for (const layer of Object.values(new VectorTile(new PbfReader(bytes)).layers)) {
      alike.set(layer.name, [...(alike.get(layer.name) ?? []), layer]);
    }
  }
  const merged = [...alike].map(([name, layers]) => {
    const features = layers.flatMap((layer) =>
      Array.from({ length: layer.length }, (_, i) => layer.feature(i))
    );
    const { version, extent } = layers[0];
    return [
      name,
      { name, version, extent, length: features.length, feature: (i: number) => features[i] },
    ];
  });
  return fromVectorTileJs({ layers: Object.fromEntries(merged) });
}

/** Serves the installed regions' tiles as one set, reading their bytes through the app. */
export class Archives {
  private installed: Scene['archives'] = { tiles: [], terrain: [] };
  private opened = new Map<string, PMTiles>();
  private readonly protocol: string;
  private readonly app: ViewRequests;

  constructor(protocol: string, app: ViewRequests) {
    this.protocol = protocol;
    this.app = app;
  }

  install(archives: Scene['archives']): void {
    this.installed = archives;
    const checksums = Object.values(archives).flat();
    this.opened = new Map(checksums.map((key) => [key, this.opened.get(key) ?? this.open(key)]));
  }

  /** Changes with what is installed, so that the map keeps no tile of a map that is gone. */
  addressOf(section: TileSection): string {
    const edition = this.installed[section].map((checksum) => checksum.slice(0, 8)).join('');
    return `${this.protocol}://${section}/{z}/{x}/{y}/${edition}`;
  }

  /** Empty where there is no terrain, which the map takes as sea level. */
  async load(address: string): Promise<ArrayBuffer> {
    const [section, z, x, y] = address.split('/').slice(2);
    const answers = await Promise.all(
      this.installed[section as TileSection].map((key) => this.opened.get(key)!.getZxy(+z, +x, +y))
    ).catch((error) => {
      // Forgets what was read, since a repaired map keeps its checksum.
      this.opened.clear();
      this.install(this.installed);
      this.app.onUnreadable();
      throw error;
    });
    const found = answers.flatMap((answer) => answer?.data ?? []);
    if (section !== TILES.section) return found[0] ?? new ArrayBuffer(0);

    const tiles = found.map((data) => new Uint8Array(data));
    const land = tiles.length === 1 ? tiles[0] : mergeTiles(tiles);
    const whole = new Uint8Array(SEA.length + land.length);
    whole.set(SEA);
    whole.set(land, SEA.length);
    return whole.buffer;
  }

  private open(checksum: string): PMTiles {
    return new PMTiles({
      getKey: () => checksum,
      getBytes: async (offset, length) => {
        const bytes = strToU8(atob(await this.app.readArchive(checksum, offset, length)), true);
        return { data: bytes.buffer as ArrayBuffer };
      },
    });
  }
}
