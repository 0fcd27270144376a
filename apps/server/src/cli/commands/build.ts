import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { buildPack, reportFileOf, type BuildResult } from '@traffic-law/builder/build';
import type { Command } from 'commander';
import { paths } from '../../paths.ts';

interface Options {
  corpus?: string;
  out: string;
  accept?: string | true;
}

const HOW_TO_GET_TEXTS =
  'Name a folder of saved acts with --corpus or CORPUS_DIR, or run the command "fetch".';

function findCorpus(named = process.env.CORPUS_DIR): string | null {
  if (named) return resolve(named);
  return existsSync(paths.defaultCorpus) ? paths.defaultCorpus : null;
}

function summarise({ file, info, report, keptPrevious }: BuildResult): string[] {
  if (keptPrevious)
    return [`There is no corpus, so the fuller pack ${info.version} stays at ${file}.`, HOW_TO_GET_TEXTS];
  const counts = Object.entries(report.counts).map(([things, count]) => `${count} ${things}`);
  return [
    `Pack ${info.version}: ${file}`,
    counts.join(', '),
    ...(info.missingReason ? [`The acts' texts are missing. ${info.missingReason} ${HOW_TO_GET_TEXTS}`] : []),
    ...report.findings
      .filter(({ level }) => level === 'warning')
      .map(({ kind, message }) => `${kind}: ${message}`),
    `Full report: ${reportFileOf(file)}`,
  ];
}

export function register(program: Command): void {
  program
    .command('build')
    .description('build the pack, and report what was read, missing or not understood')
    .option('--corpus <dir>', 'a folder of saved acts (default: CORPUS_DIR, else ../shared/corpus)')
    .option('--out <file>', 'where to write the pack', paths.lastBuiltPack)
    .option('--accept [folder]', 'record the words that the content cites as checked, for one folder or all')
    .action(async ({ corpus, out, accept }: Options) => {
      const result = await buildPack({
        corpusDir: findCorpus(corpus),
        contentDir: paths.content,
        outFile: resolve(out),
        accept,
        onProgress: (message) => console.error(message),
      });
      console.log(summarise(result).join('\n'));
    });
}
