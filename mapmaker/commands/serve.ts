import { DEFAULT_MAX_PACKAGE_MB, startServer } from '@shunlu/server/server';
import { InvalidArgumentError, type Command } from 'commander';

/** A shorter token could be guessed. */
const SAFE_TOKEN_LENGTH = 20;

interface ServeOptions {
  dir: string;
  port: number;
  host: string;
  maxPackageMb: number;
}

const wholeNumber = (least: number, most: number) => (text: string) => {
  if (/^\d+$/.test(text) && Number(text) >= least && Number(text) <= most) return Number(text);
  throw new InvalidArgumentError(`Give a whole number from ${least} to ${most}.`);
};

export function define(command: Command): void {
  command
    .requiredOption('--dir <dir>', 'the data folder, made if it is absent')
    .option('--port <n>', 'the port; 0 takes a free one', wholeNumber(0, 65_535), 8787)
    .option('--host <host>', 'the address to listen on', '127.0.0.1')
    .option(
      '--max-package-mb <n>',
      'the largest upload',
      wholeNumber(1, 100_000),
      DEFAULT_MAX_PACKAGE_MB
    )
    .addHelpText('after', '\nPublishing needs SHUNLU_OPERATOR_TOKEN. With none set it is off.')
    .action(async ({ maxPackageMb, ...address }: ServeOptions) => {
      // No header can carry the line end that a settings file may leave on it.
      const token = process.env.SHUNLU_OPERATOR_TOKEN?.trim();
      const server = await startServer({
        ...address,
        token,
        maxPackageMB: maxPackageMb,
        log: process.stderr,
      });
      for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());

      if (!token) console.error('Publishing is off: SHUNLU_OPERATOR_TOKEN is not set.');
      else if (token.length < SAFE_TOKEN_LENGTH) {
        console.error('The operator token is short. Make one with "openssl rand -hex 32".');
      }
      console.log(`Serving ${address.dir} at ${server.url}`);
    });
}
