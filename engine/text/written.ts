import type { Road } from '../graph/types';
import type { RouteStep } from '../maneuvers/types';
import { instructionOf } from './instruction';
import type { Language, Name } from './language';
import { PHRASES, capitalised, fill } from './phrases';
import { labelOf, shortInterchange } from './roadNames';

// In writing, names stay as signed in both languages, so that they can be matched with the signs.
const nameOf = (name: Name) => name.zh;

export interface BannerText {
  /** Where the manoeuvre leads: 信義路五段, 國道5號 往宜蘭. */
  title: string;
  /** What the arrow cannot show: 上高架, 出口 16 南港系統. */
  detail?: string;
}

/** A road as it is signed: 國道1號 rather than 中山高速公路. Empty if it has no name or number. */
export function writtenRoad(road: Road): string {
  return labelOf(road).written;
}

/** The whole sentence, for a list of steps. */
export function writtenInstruction(step: RouteStep, language: Language): string {
  const { written, side } = PHRASES[language];
  if (step.form === 'arrive') {
    return step.side ? fill(written.arriveBeside, { side: side[step.side] }) : written.arrive;
  }
  return capitalised(instructionOf(step, { language, road: step.roadName, nameOf }));
}

/** The few words beside the arrow, for one glance. */
export function bannerText(step: RouteStep, language: Language): BannerText {
  const { written, side } = PHRASES[language];
  if (step.form === 'arrive') {
    const beside = step.side && fill(written.destinationBeside, { side: side[step.side] });
    return { title: beside ?? written.destination };
  }
  const { deck, carriageway, interchange, roundaboutExit } = step;
  // A freeway's direction goes by its farthest place, and an exit by its first.
  const place = step.toward?.at(step.bound ? -1 : 0);
  const title = joined([step.roadName, place && fill(written.toward, { places: place.zh })]);
  const exitName = interchange?.name ? shortInterchange(interchange.name).zh : '';
  const detail = joined([
    deck && written[deck],
    carriageway && written[carriageway],
    roundaboutExit ? fill(written.roundaboutExit, { number: roundaboutExit }) : '',
    interchange?.exitNumber && fill(written.exitNumber, { number: interchange.exitNumber }),
    // A city expressway's exit is named after its road or its place.
    (deck && step.roadName.startsWith(exitName)) || exitName === place?.zh ? '' : exitName,
  ]);
  if (title && detail) return { title, detail };
  return { title: title || detail || writtenInstruction(step, language) };
}

function joined(parts: (string | undefined)[]): string {
  return parts.filter(Boolean).join(' ');
}
