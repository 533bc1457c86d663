import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { publishMaps } from '@shunlu/mapmaker/publish/publishMaps';
import { Command, Option } from 'commander';
import { ROOT } from './cached';
import { SHUNLU, runShunlu } from './commands';
import { replayFeed } from './feedReplay';
import { demoMaps, demoSources, mapsFrom } from './maps';
import { DEV_OPERATOR_TOKEN } from './operatorToken';
import { serveWebApp } from './webApp';

interface StartOptions {
  sources?: string;
  maps?: string;
  taiwan?: boolean;
  port: number;
}

const say = (message: string) => console.error(message);

/** npm runs scripts in the project's root, but a path is meant from where it was typed. */
const typedPath = (text: string) => path.resolve(process.env.INIT_CWD ?? '.', text);

async function fetchTaiwan(): Promise<string> {
  const dir = path.join(ROOT, '.cache', 'taiwan-sources');
  await runShunlu(['fetch', '--out', dir]);
  return dir;
}

async function chooseMaps({ sources, maps, taiwan }: StartOptions) {
  if (maps) return { mapsDir: maps, sourcesDir: sources };
  const sourcesDir = taiwan ? await fetchTaiwan() : sources;
  if (sourcesDir) return { mapsDir: await mapsFrom(sourcesDir), sourcesDir };
  say('Preparing the demo map');
  return { mapsDir: await demoMaps(), sourcesDir: await demoSources() };
}

/** The real `shunlu serve`, in a process of its own so that it can be stopped by itself. */
async function startMapServer() {
  const dir = mkdtempSync(path.join(tmpdir(), 'shunlu-server-'));
  const server = spawn(process.execPath, [...SHUNLU, 'serve', '--dir', dir, '--port', '0'], {
    env: { ...process.env, SHUNLU_OPERATOR_TOKEN: DEV_OPERATOR_TOKEN },
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  process.on('exit', () => {
    server.kill();
    rmSync(dir, { recursive: true, force: true });
  });
  for await (const line of createInterface(server.stdout)) {
    const [url] = /http:\S+$/.exec(line) ?? [];
    if (url) return { url, pid: server.pid };
  }
  throw new Error('the map server did not start');
}

async function start(options: StartOptions) {
  const { mapsDir, sourcesDir } = await chooseMaps(options);
  const server = await startMapServer();
  const operator = { serverUrl: server.url, token: DEV_OPERATOR_TOKEN };
  await publishMaps({ mapsDir, ...operator });
  if (sourcesDir) await replayFeed({ sourcesDir, ...operator });

  say('Preparing the app, which takes a minute or two the first time');
  const app = await serveWebApp(options.port, server.url);
  say(`The map server is process ${server.pid}, on port ${new URL(server.url).port}`);
  console.log(`Shunlu is ready at ${app.url}`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

const program = new Command('npm start --')
  .description('Runs the app in a browser with a drive simulator, on the demo map by default.')
  .option('--sources <DIR>', 'build the map from a sources folder', typedPath)
  .option('--maps <DIR>', 'take packages that are already built', typedPath)
  .addOption(
    new Option('--taiwan', "fetch today's public sources first").conflicts(['sources', 'maps'])
  )
  .option('--port <N>', "the app's port", Number, 8080)
  .action(start);

await program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
