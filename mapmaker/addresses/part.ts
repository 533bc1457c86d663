import { graphOf } from '@shunlu/engine/graph/roadGraph';
import type { RoadGraph } from '@shunlu/engine/graph/types';
import { isVillage } from '@shunlu/engine/search/addresses/describe';
import { LOST_CHARACTER } from '@shunlu/engine/search/addresses/spelling';
import { toSpot } from '@shunlu/engine/search/addresses/streets';
import type { PartFactory } from '../build/part';
import { nearestToMean } from '../places/centre';
import { readCountyFiles } from './countyFiles';
import { districtTable } from './districtTable';
import { restoreStreet, restoreVillage } from './lostCharacters';
import { registerMappedRoads } from './mappedRoads';
import { registerOsmDoors } from './osmDoors';
import { Register, type Street } from './register';
import { packAddresses } from './section';

/** Makes the `districts` and `addresses` sections. */
export const addressesPart: PartFactory = async (context) => {
  const districts = districtTable(context.sourcesDir);
  const register = new Register();
  context.log.credit(districts.credit);
  await readCountyFiles(context, register, districts);

  function restoreName(street: Street, graph: RoadGraph): void {
    const { district, name } = street;
    const restored = isVillage(name)
      ? restoreVillage(name, districts.rows[district].code)
      : restoreStreet(street, register, graph);
    if (!restored || restored === name) return;
    for (const way of street.ways.values()) {
      const renamed = register.way(district, restored + way.name);
      if (renamed) register.doors(way).forEach((door) => register.add(renamed, door, door));
    }
    street.ways.clear();
  }

  return {
    collect: (feature) => registerOsmDoors(feature, register, districts),

    make({ region, map }) {
      const isHere = ({ district }: { district: number }) =>
        districts.rows[district].region === region;
      const streets = () => [...register.streets.values()].filter(isHere);
      const graph = graphOf(map);
      for (const street of streets()) {
        if (street.name.includes(LOST_CHARACTER)) restoreName(street, graph);
      }
      registerMappedRoads(graph, register, districts);
      for (const village of register.villages.filter(isHere)) {
        village.name = restoreVillage(village.name, districts.rows[village.district].code);
        const way = village.samples.length > 0 && register.way(village.district, village.name);
        if (way) way.spot = toSpot(nearestToMean(village.samples));
      }

      const villageName = (village: number) => register.villages[village]?.name ?? '';
      const { length } = districts.rows;
      const { bytes, doorCount } = packAddresses(streets(), register, length, villageName);
      return {
        sections: { districts: districts.pack(), addresses: bytes },
        counts: { addresses: doorCount },
      };
    },
  };
};
