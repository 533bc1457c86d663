import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { mapAt } from '@shunlu/engine/format/regionMap';
import { distanceM } from '@shunlu/engine/geo/point';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { allJunctions } from '@shunlu/engine/junctions/catalogue';
import { imagesOf } from '@shunlu/engine/junctions/images';
import { drawPicture } from '@shunlu/engine/junctions/picture/draw';
import { sceneOf } from '@shunlu/engine/junctions/scene/scene';
import { junctionsOf } from '@shunlu/engine/junctions/section';
import { parseCoordinates } from '@shunlu/engine/search/coordinates';
import { writtenRoad } from '@shunlu/engine/text/written';
import { InvalidArgumentError, type Command } from 'commander';
import { renderPicture } from '../junctions/render';
import { openMaps } from '../packages/open';

const PICTURE = { pixels: 1280, aspect: 16 / 9 };

interface Options {
  within: number;
  pictures?: string;
  json?: boolean;
}

function parseMetres(text: string): number {
  if (Number(text) > 0) return Number(text);
  throw new InvalidArgumentError('It must be a number of metres.');
}

async function list(
  mapsDir: string,
  near: string,
  { within, pictures, json }: Options,
  command: Command
) {
  const point = parseCoordinates(near);
  if (!point) throw new Error(`${near}: not a position, such as 25.0333,121.6245`);
  const map = mapAt(openMaps(mapsDir), point);
  if (typeof map === 'string') throw new Error(`${near}: not in any region of ${mapsDir}`);
  const graph = graphOf(map);
  const junctions = [...allJunctions(graph, junctionsOf(map).approaches())]
    .filter((junction) => distanceM(junction, point) <= within)
    .sort((a, b) => distanceM(a, point) - distanceM(b, point));
  if (junctions.length === 0) console.error(`No junction within ${within} m has a picture.`);
  if (pictures) mkdirSync(pictures, { recursive: true });

  for (const { id, lat, lon, kind, laneArrows, inArc, ways } of junctions) {
    for (const { name, outArcs } of ways) {
      const passage = { kind, inArc, outArc: outArcs[0] };
      const scene = sceneOf(map, passage);
      const ownKey = imagesOf(map).keyOf(passage);
      const imageKey = ownKey ?? `${id}_${name}`;
      const from = writtenRoad(graph.road(inArc));
      const to = scene.signs.find(({ taken }) => taken)?.title ?? '';
      const replaced = ownKey !== undefined;
      const line = json
        ? JSON.stringify({ id, lat, lon, kind, laneArrows, imageKey, from, to, replaced })
        : `${imageKey.padEnd(32)} ${kind.padEnd(12)} ${from || '…'} → ${to || '…'}${replaced ? ' (your image)' : ''}`;
      command.configureOutput().writeOut?.(`${line}\n`);
      if (!pictures) continue;
      const picture = drawPicture(scene, { aspect: PICTURE.aspect, night: false });
      // A folder of the operator's own images may be given by mistake, and must not be overwritten.
      writeFileSync(
        path.join(pictures, `${imageKey}.png`),
        await renderPicture(picture, PICTURE.pixels),
        { flag: 'wx' }
      );
    }
  }
}

export function define(command: Command): void {
  command
    .argument('<maps>', 'a folder of built packages')
    .argument('<near>', 'a position, as LAT,LON')
    .option('--within <metres>', 'how far from it to look', parseMetres, 500)
    .option('--pictures <dir>', 'also write each drawn picture to an empty folder, under its key')
    .option('--json', 'one JSON object a line')
    .action(list);
}
