import { describe, expect, it } from 'vitest';
import { drawMap } from '../../../dev/maps/drawMap';
import { speakingTimeS } from '../../guidance/speech';
import { along, eventsOf, exact, joined, noisy, play, routeOf, standing, street } from './support';

const town = await drawMap(
  `
    A-------------------P---------------QB---C
                        |               |D-----------E
                        R               S|
                                         |
                                         |
                                         |
                                         |
                                         |
                                         |
                                         |
                                         F`,
  {
    gridM: 40,
    ways: {
      APQBC: street('中山路'),
      BDF: street('民生路'),
      DE: street('民權路'),
      PR: street('甲街'),
      QS: street('乙街'),
    },
  }
);
const prompts = (frames: ReturnType<typeof play>, road: string) =>
  eventsOf(frames, 'voice')
    .filter(({ text }) => text.includes(road))
    .map((event) => ({ ...event, toStepM: event.frame.progress!.toStepM }));
const guided = (marks: string, speedKmh: number, settings = {}) =>
  play(town, exact(along(town, marks, speedKmh)), routeOf(town, marks), settings);

describe('voice prompts', () => {
  it.each([20, 50, 100])('play at 1 km, 300 m and the turn at %i km/h', (speedKmh) => {
    const [far, near, turn, ...more] = prompts(guided('APQBDF', speedKmh), '民生路');
    const secondM = speedKmh / 3.6;
    expect(far.text).toContain('一公里');
    expect(Math.abs(far.toStepM - 1000 - secondM / 2)).toBeLessThanOrEqual(secondM / 2 + 0.5);
    expect(near.text).toContain('三百公尺');
    expect(Math.abs(near.toStepM - 300 - secondM / 2)).toBeLessThanOrEqual(secondM / 2 + 0.5);
    expect(turn.priority).toBe('turn');
    expect(turn.toStepM / secondM).toBeGreaterThan(speakingTimeS(turn.text, 'zh'));
    expect(more).toEqual([]);
  });

  it('skip a distance that has already passed', () => {
    expect(prompts(guided('PQBDF', 50), '民生路').map(({ priority }) => priority)).toEqual([
      'ahead',
      'turn',
    ]);
    expect(prompts(guided('CBDF', 50), '民生路').map(({ text }) => text)).toEqual([
      '沿中山路向西出發，接著左轉進入民生路。',
      '左轉進入民生路。',
    ]);
  });

  it.each([0, 1, 2, 3, 4])('all play, and are true, with fixes 5 s apart (from second %i)', (s) => {
    const track = exact(along(town, 'APQBDF', 60)).filter((_, second) => second % 5 === s);
    const said = prompts(play(town, track, routeOf(town, 'APQBDF')), '民生路');
    expect(said.map(({ priority }) => priority)).toEqual(['ahead', 'ahead', 'turn']);
    expect(said[1].text).toContain(said[1].toStepM < 270 ? '兩百五十公尺' : '三百公尺');
    expect(said[2].toStepM / (60 / 3.6)).toBeGreaterThan(speakingTimeS(said[2].text, 'zh'));
  });

  it('call a long stretch by what holds for most of it', async () => {
    const stretch = async (ref: Record<string, string>) => {
      const road = (name: string) => ({ highway: 'primary', name, ...ref });
      const ways = { AB: road('大同路'), BC: road('中山路'), CD: road('屏鵝公路') };
      const coast = await drawMap('A-B--C--D', { gridM: 1000, ways });
      const track = exact(along(coast, 'ABCD', 60)).slice(0, 1);
      return eventsOf(play(coast, track, routeOf(coast, 'ABCD')), 'voice').at(-1)?.text;
    };
    expect(await stretch({ ref: '1' })).toBe('沿台一線繼續行駛八公里。');
    expect(await stretch({})).toBe('繼續行駛八公里。');
  });

  it('are not repeated while the car waits and its fixes wander', () => {
    const drive = along(town, 'APQBDF', 36);
    const track = noisy(
      joined(
        drive.slice(0, 118),
        standing(drive[118], 90),
        drive.slice(118, 146),
        standing(drive[146], 90),
        drive.slice(146)
      ),
      2
    );
    expect(prompts(play(town, track, routeOf(town, 'APQBDF')), '民生路')).toHaveLength(3);
  });

  it('give the distance at the turn when a side street comes just before it', () => {
    expect(prompts(guided('APQBDF', 40), '民生路').at(-1)?.text).toContain('公尺後');
    expect(prompts(guided('APR', 40), '甲街').at(-1)?.text).not.toContain('公尺後');
  });

  it('join close turns with 接著, and still give the second its own', () => {
    const frames = guided('APQBDE', 30);
    const said = eventsOf(frames, 'voice').filter(({ priority }) => priority === 'turn');
    expect(said[0].text).toMatch(/右轉.*接著.*左轉/);
    expect(said[1].text).toMatch(/左轉.*民權路/);
    expect(said.slice(0, 2).map(({ frame }) => frame.progress?.thenStepIndex)).toEqual([
      2,
      undefined,
    ]);
  });

  it('hint at the second only within 2 km of the first', async () => {
    const ways = { AB: street('中山路'), BC: street('民生路'), BD: street('民權路') };
    const far = await drawMap(`A${'-'.repeat(29)}B-D\n${' '.repeat(30)}C`, { gridM: 100, ways });
    const frames = play(far, exact(along(far, 'ABC', 90)), routeOf(far, 'ABC'));
    expect([39, 41].map((s) => frames[s].progress?.thenStepIndex)).toEqual([undefined, 2]);
  });

  it('expire once the car would be at the turn', () => {
    const turn = prompts(guided('APQBDF', 36), '民生路').at(-1)!;
    expect(turn.expiresAt - turn.frame.t).toBeCloseTo(turn.toStepM * 100, -1);
  });

  it('are in the language of the settings, or not said at all', () => {
    expect(prompts(guided('APQBDF', 50, { language: 'en' }), 'Minsheng')).toHaveLength(3);
    const muted = guided('APQBDF', 50, { voiceOn: false });
    expect(eventsOf(muted, 'voice')).toEqual([]);
    expect(eventsOf(muted, 'arrived')).toHaveLength(1);
  });
});
