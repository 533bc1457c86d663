import { expect, it } from 'vitest';
import engine from '../../engine/package.json';
import root from '../../package.json';
import server from '../../server/package.json';
import mapmaker from '../package.json';

// The root package is what an operator installs. It has the command's bundle but no workspaces.
it('lists at the root every library that the command needs', () => {
  const needed = [engine, server, mapmaker]
    .flatMap(({ dependencies }) => Object.entries(dependencies))
    .filter(([name]) => !name.startsWith('@shunlu/'));
  expect(root.dependencies).toEqual(Object.fromEntries(needed));
});
