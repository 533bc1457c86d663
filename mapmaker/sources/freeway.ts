import { readFileSync } from 'node:fs';
import { measureLine, type Line } from '@shunlu/engine/geo/line';
import type { BuildLog } from '../build/part';
import { fetchedDate } from '../fetch/ledger';
import { sourceFiles } from './folder';
import { readGantryList, type ListedGantry } from './freewayGantries';
import {
  parseSectionShapes,
  parseSections,
  sectionsDate,
  type FreewaySection,
} from './freewaySections';

export interface ShapedSection extends FreewaySection {
  line: Line;
}

/** Reads what the roads take from the `freeway` folder of the sources, which may be absent. */
export async function readFreewayFolder(sourcesDir: string, log: BuildLog) {
  const files = (pattern: RegExp) => sourceFiles(sourcesDir, 'freeway', pattern);
  const lists = files(/\.[ct]sv$/i);
  const gantries: ListedGantry[] = [];
  for (const file of lists) gantries.push(...(await readGantryList(file, log)));

  const [names] = files(/^Section(List)?\.xml$/i);
  const [shapes] = files(/^SectionShape(List)?\.xml$/i);
  let sections: ShapedSection[] = [];
  let date = lists.length > 0 ? fetchedDate(sourcesDir, lists[0]) : undefined;
  if (names && shapes) {
    const lines = parseSectionShapes(readFileSync(shapes), shapes);
    const content = readFileSync(names);
    date = sectionsDate(content, names) ?? date;
    sections = parseSections(content, names).flatMap((section) => {
      const points = lines.get(section.id);
      return points ? { ...section, line: measureLine(points) } : [];
    });
  } else if (names ?? shapes) {
    log.reject(names ?? shapes, undefined, 'Section.xml and SectionShape.xml are needed together');
  }

  if (gantries.length + sections.length > 0) {
    const licence = 'Open Government Data License 1.0';
    log.credit({ kind: 'freeway', credit: '交通部高速公路局 Freeway Bureau', licence, date });
  }
  return { gantries, sections };
}
