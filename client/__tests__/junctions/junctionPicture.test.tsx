import { memorySource } from '@shunlu/engine/format/bytes';
import { graphOf } from '@shunlu/engine/graph/roadGraph';
import { packImages } from '@shunlu/engine/junctions/images';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import '@/locales';
import { JunctionPicture } from '@/modules/junctions/JunctionPicture';
import { RouteShield } from '@/modules/junctions/RouteShield';
import { demoMap } from '../guidance/support/demoMap';

const [{ arc }] = graphOf(demoMap).gantries;
const gantry = { id: 'gantry', kind: 'toll', atM: 0, inArc: arc, outArc: arc } as const;

function layOut(width: number, height: number) {
  const frame = screen.getByLabelText('Picture of the toll gantry ahead');
  fireEvent(frame, 'layout', { nativeEvent: { layout: { width, height } } });
}

const shownSource = () => screen.UNSAFE_getAllByType(Image).at(-1).props.source;
const shownSvg = () => atob(shownSource().uri.replace('data:image/svg+xml;base64,', ''));

it('draws for its box, with the words of the sign as real text inside it', () => {
  render(<JunctionPicture map={demoMap} junction={gantry} night={false} />);
  layOut(400, 200);
  expect(shownSvg()).toContain('viewBox="0 0 4000 2000"');
  layOut(300, 300);
  expect(shownSvg()).toContain('viewBox="0 0 4000 4000"');

  const { left, width, fontSize } = StyleSheet.flatten(screen.getByText(/電子收費/).props.style);
  expect(left).toBeGreaterThan(0);
  expect(left + width).toBeLessThan(300);
  expect(fontSize).toBeGreaterThan(12);
});

it('is drawn again at nightfall, but not for each position fix', () => {
  render(<JunctionPicture map={demoMap} junction={gantry} night={false} />);
  layOut(400, 200);
  const first = shownSource();
  screen.rerender(<JunctionPicture map={demoMap} junction={{ ...gantry }} night={false} />);
  expect(shownSource()).toBe(first);
  screen.rerender(<JunctionPicture map={demoMap} junction={gantry} night />);
  expect(shownSource()).not.toEqual(first);
});

it("shows the operator's image in place of the drawing and its words", () => {
  const images = packImages([
    { key: 'own', inArc: arc, outArcs: [arc], webp: Uint8Array.of(1, 2, 3) },
  ]);
  const map = {
    ...demoMap,
    section: (name: string) => (images[name] ? memorySource(images[name]) : demoMap.section(name)),
  };
  render(<JunctionPicture map={map} junction={{ ...gantry, imageKey: 'own' }} night={false} />);
  layOut(400, 200);
  expect(shownSource()).toEqual({ uri: 'data:image/webp;base64,AQID' });
  expect(screen.queryByText(/電子收費/)).toBeNull();
});

it.each([
  ['freeway', '#11181C'],
  ['expressway', '#FFFFFF'],
] as const)('sets the number in a colour that shows on the %s shield', (kind, color) => {
  render(<RouteShield shield={{ kind, ref: '3甲' }} size={32} />);
  expect(screen.getByText('3甲', { includeHiddenElements: true })).toHaveStyle({ color });
});
