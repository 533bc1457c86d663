import { openMaps } from '@shunlu/mapmaker/packages/open';
import { packPackage } from '@shunlu/mapmaker/packages/pack';
import { beforeAll, expect, it } from 'vitest';
import { DEMO_START } from '../../../dev/demo/start';
import { demoMaps } from '../../../dev/host/maps';
import { camerasOf } from '../../alerts/cameras';
import { memorySource } from '../../format/bytes';
import { openColumns, packColumns } from '../../format/columns';
import { headerSchema } from '../../format/header';
import { packJson } from '../../format/json';
import { openPackage } from '../../format/regionMap';
import { labelSchema, rulesSchema } from '../../graph/layout';
import { newRoadsOf } from '../../graph/newRoads';
import { imagesOf } from '../../junctions/images';
import { landmarksOf } from '../../landmarks/landmarks';
import { createRouter } from '../../routing/router';
import { districtsOf } from '../../search/areas';
import { detailsOf } from '../../search/guide';
import { placeAt } from '../../search/placeAt';
import { search } from '../../search/search';
import { runToEnd } from '../../work/job';
import { CODES } from './codes';
import released from './released.json';

// Phones keep maps, and run apps, of every release since 1.0.0. released.json describes the packages
// of that release and is never edited: a change that fails here would break those phones.

let built;
beforeAll(async () => {
  [built] = openMaps(await demoMaps());
});

const bytesOf = (name) => built.section(name).read(0, built.section(name).size);
const mapOf = (sections) =>
  openPackage(memorySource(Buffer.concat(packPackage(built.header, sections))));

/** Today's map with just the released sections and columns, and any others given. */
function asReleased(moreSections = {}, moreColumns = {}) {
  const sections = { ...moreSections };
  for (const name of released.otherSections) sections[name] = bytesOf(name);
  for (const [name, layout] of Object.entries(released.columns)) {
    const columns = openColumns(layout, built.section(name));
    const wider = { ...moreColumns, ...layout };
    const values = Object.keys(wider).map((key) => [key, columns[key]?.read() ?? [1, 2, 3]]);
    sections[name] = packColumns(wider, Object.fromEntries(values));
  }
  return mapOf(sections);
}

function answersOf(map) {
  const [place] = search([map], { query: '湯泉溫泉公園' }).results;
  const request = { from: DEMO_START, to: place, atMs: 0, language: 'zh' };
  const route = runToEnd(createRouter([map]).route(request, 'recommended'));
  return {
    place,
    route,
    details: detailsOf([map], place.id),
    door: placeAt([map], DEMO_START),
    cameras: camerasOf(map).all,
    image: imagesOf(map).keyOf({ inArc: 0, outArc: 0 }),
  };
}

it('writes every released section and column, and needs no others to answer', () => {
  expect(answersOf(built).route.steps.length).toBeGreaterThan(3);
  expect(answersOf(asReleased())).toEqual(answersOf(built));
});

it('passes over the sections and columns of a later release', () => {
  const later = asReleased({ ferries: new Uint8Array(5) }, { gradient: 'i16' });
  expect(answersOf(later)).toEqual(answersOf(built));
});

it('gives stored numbers and keys their released meaning', () => {
  expect(CODES).toMatchObject(released.codes);
});

const inSection = (name, read) => [name, (value) => read(mapOf({ [name]: packJson(value) }))];
const withMoreFields = (value) =>
  JSON.parse(JSON.stringify(value).replaceAll('{"', '{"addedLater":1,"'));

it.each([
  ['header', headerSchema.parse],
  ['roadRules', rulesSchema(100).parse],
  ['roadLabel', labelSchema.parse],
  inSection('newRoads', newRoadsOf),
  inSection('landmarks', landmarksOf),
  inSection('districts', districtsOf),
])('reads the released JSON of %s, also with more fields', (name, read) => {
  expect(read(released.json[name])).toMatchObject(released.json[name]);
  expect(read(withMoreFields(released.json[name]))).toMatchObject(released.json[name]);
});
