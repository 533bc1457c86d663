import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeOsmPbf } from '../maps/osmPbf';
import { agencyFiles } from './agencyFiles';
import { drawCountryRoads } from './countryRoads';
import { drawFreeway } from './freeway';
import { drawHouses } from './houses';
import { drawNature } from './island';
import { drawSights } from './sights';
import { Sketch } from './sketch';
import { writeTerrainTiles } from './terrainTiles';
import { drawStreets } from './town';

/** Writes a made-up island as a sources folder for `shunlu build`. */
export async function writeDemoSources(dir: string): Promise<void> {
  const sketch = new Sketch();
  for (const draw of [
    drawNature,
    drawStreets,
    drawFreeway,
    drawCountryRoads,
    drawHouses,
    drawSights,
  ])
    draw(sketch);

  const osm = writeOsmPbf({ nodes: sketch.nodes, ways: sketch.ways, relations: [] });
  for (const [name, content] of Object.entries({ 'osm/demo.osm.pbf': osm, ...agencyFiles() })) {
    const file = path.join(dir, name);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, content);
  }
  await writeTerrainTiles(path.join(dir, 'terrain', 'terrain-rgb'));
}
