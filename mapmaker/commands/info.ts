import type { Command } from 'commander';

export function define(command: Command): void {
  void command; // STARTER: the owner replaces this file
}
