import type { Tags } from '../../osm/feature';
import { parseConditional, parseHours, whenTrue } from './conditions';
import { listOf } from './names';
import { ALWAYS, NEVER, type Week } from './week';

/** The classes that a car belongs to, from the most general to the most exact, which wins. */
const CAR_CLASSES = ['vehicle', 'motor_vehicle', 'motorcar'];
const KEYS = ['restriction', ...CAR_CLASSES.map((name) => `restriction:${name}`)];

export interface TurnRule {
  /** Such as `no_left_turn` or `only_straight_on`. */
  value: string;
  when: Week;
}

/** The older ways of giving a rule's hours. Hours that can't be read leave it binding all day. */
function olderHours(tags: Tags): Week {
  const [starts, ends] = [listOf(tags.hour_on), listOf(tags.hour_off)];
  const hours = starts.map((start, i) => (ends[i] ? `${start}-${ends[i]}` : start)).join();
  const days = [tags.day_on, tags.day_off].filter(Boolean).join('-');
  return parseHours(tags.opening_hours ?? tags.time ?? `${days} ${hours}`) || ALWAYS;
}

/** What a restriction relation's tags ask of a car, and when. */
export function turnRulesOf(tags: Tags, dataDate: string): TurnRule[] {
  const isExempt = listOf(tags.except, /[;,]/).some((name) => CAR_CLASSES.includes(name));
  if (isExempt || !KEYS.includes(tags.type ?? '')) return [];
  const usual = KEYS.map((key) => tags[key]).findLast(Boolean);
  // Some write the condition into the plain key.
  const conditionals = KEYS.flatMap((key) => [tags[key], tags[`${key}:conditional`]]).flatMap(
    (text) => parseConditional(text, dataDate)
  );
  const timed = conditionals.map(({ value }) => value);
  const hours = timed.length > 0 ? ALWAYS : olderHours(tags);
  return [...new Set([usual ?? '', ...timed])]
    .filter((value) => /^(no|only)_\w+$/.test(value) && !value.endsWith('_on_red'))
    .map((value) => {
      // A rule that is given both plainly and with hours is meant for those hours.
      const usually = value === usual && !timed.includes(value);
      return { value, when: hours & whenTrue(usually, conditionals, (other) => other === value) };
    })
    .filter(({ when }) => when !== NEVER);
}
