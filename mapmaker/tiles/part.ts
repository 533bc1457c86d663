import { REGIONS, regionAt } from '@shunlu/engine/geo/coverage';
import type { LatLon } from '@shunlu/engine/geo/point';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { landmarksOf } from '@shunlu/engine/landmarks/landmarks';
import { TILES } from '@shunlu/engine/tiles/schema';
import { TileType } from 'pmtiles';
import type { PartFactory } from '../build/part';
import { isBuilding } from '../landmarks/buildingTags';
import { loadDistricts } from '../sources/districts';
import { packArchive } from './archive';
import { Buildings } from './buildings';
import { cutTiles } from './cut';
import { Drawing } from './drawing';
import { drawCourse, drawSurface } from './ground';
import { drawLabels, labelOf, type Label } from './labels';
import { Coastline, drawCountyBorders, drawLand } from './land';
import { drawPlaces } from './places';
import { drawRoads } from './roads';
import { drawInterchanges, drawShields } from './roadSigns';

export const tilesPart: PartFactory = ({ sourcesDir, log }) => {
  const districts = loadDistricts(sourcesDir);
  log.credit(districts.credit);
  const coastline = new Coastline();
  const labels: Label[] = [];
  const regions = new Map<string | undefined, { drawing: Drawing; buildings: Buildings }>(
    REGIONS.map((region) => [region, { drawing: new Drawing(), buildings: new Buildings() }])
  );
  const drawingAt = (point: LatLon) => regions.get(regionAt(point))?.drawing;

  return {
    collect(feature) {
      const label = labelOf(feature);
      if (label) labels.push(label);
      if (feature.type === 'node') return;
      if (isBuilding(feature.tags)) {
        for (const polygon of feature.polygons()) {
          regions.get(regionAt(polygon[0][0]))?.buildings.add(feature, polygon);
        }
        return;
      }
      drawSurface(drawingAt, feature);
      if (feature.type === 'relation') return;
      coastline.collect(feature);
      drawCourse(drawingAt, feature);
    },

    make({ region, map }) {
      const { drawing, buildings } = regions.get(region)!;
      regions.delete(region);
      const graph = graphOf(map);
      drawLand(drawing, region, coastline, districts);
      // Each of the other regions is one county.
      if (region === 'taiwan') drawCountyBorders(drawing, districts.all);
      drawRoads(drawing, graph);
      drawShields(drawing, graph);
      drawInterchanges(drawing, graph);
      buildings.draw(drawing, landmarksOf(map));
      drawLabels(drawing, region, labels, districts);
      drawPlaces(drawing, map);

      const facts = { ...TILES, tileType: TileType.Mvt, bounds: map.header.bounds };
      return { sections: { [TILES.section]: packArchive(cutTiles(drawing), facts) } };
    },
  };
};
