import { Command } from 'commander';
import { vi } from 'vitest';

/** Runs one command in this process with the given token, and gives what it printed or threw. */
export async function runCommand(define: (command: Command) => void, words: string[], token = '') {
  const printed = { out: [] as string[], err: [] as string[] };
  const spies = [
    vi.spyOn(console, 'log').mockImplementation((line) => printed.out.push(line)),
    vi.spyOn(console, 'error').mockImplementation((line) => printed.err.push(line)),
  ];
  vi.stubEnv('SHUNLU_OPERATOR_TOKEN', token);
  try {
    const command = new Command().exitOverride().configureOutput({ writeErr: () => {} });
    define(command);
    await command.parseAsync(words, { from: 'user' });
    return { ...printed, error: undefined };
  } catch (error) {
    return { ...printed, error: (error as Error).message };
  } finally {
    spies.forEach((spy) => spy.mockRestore());
    vi.unstubAllEnvs();
  }
}
