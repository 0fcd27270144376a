import type { Command } from 'commander';

export function register(program: Command): void {
  program
    .command('read-uploads', { hidden: true })
    .action(async () => (await import('../../uploads/readers.ts')).takeUploads());
}
