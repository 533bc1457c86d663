import { getSystemErrorMap } from 'node:util';
import { Command } from 'commander';
import { version } from './package.json';

type Loader = () => Promise<{ define(command: Command): void }>;

// Only the command that was asked for is loaded, so `route` doesn't wait for the builder's libraries.
const COMMANDS: Record<string, [summary: string, load: Loader]> = {
  fetch: ["download today's public sources", () => import('./commands/fetch')],
  build: ['make one map package for each region', () => import('./commands/build')],
  info: ['show what built packages hold', () => import('./commands/info')],
  route: ['plan a route on built packages', () => import('./commands/route')],
  search: ['search built packages', () => import('./commands/search')],
  drive: ['replay a track through guidance', () => import('./commands/drive')],
  junctions: ['list junction pictures and their image keys', () => import('./commands/junctions')],
  serve: ['run the map and traffic server', () => import('./commands/serve')],
  publish: ['upload packages and switch the manifest', () => import('./commands/publish')],
  traffic: ['send live freeway speeds to the server', () => import('./commands/traffic')],
};

const program = new Command('shunlu')
  .description("The map operator's tool for the Shunlu car navigator.")
  .version(version)
  .showSuggestionAfterError(false);

const words = process.argv.slice(2);
const asked = words[0] === 'help' ? words[1] : words[0];

// A reader such as `head` may close the pipe when it has seen enough.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  if (error.code === 'EPIPE') process.exit(0);
  throw error;
});

try {
  for (const [name, [summary, load]] of Object.entries(COMMANDS)) {
    const command = program.command(name).description(summary);
    if (name === asked) (await load()).define(command);
  }
  await program.parseAsync();
} catch (error) {
  const { errno = 0, path, message = String(error) } = error as NodeJS.ErrnoException;
  const cause = path ? `${path}: ${getSystemErrorMap().get(errno)?.[1] ?? message}` : message;
  program.error(`error: ${cause.replace(/\s*\n\s*/g, ' ')}`);
}
