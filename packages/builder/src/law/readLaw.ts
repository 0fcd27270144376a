import type { Report } from '../context/report.ts';
import { readCatalogue } from './catalogue.ts';
import type { Law, LawAct } from './types.ts';

interface LawSources {
  corpusDir: string | null;
  contentDir: string;
  report: Report;
  onProgress?: (message: string) => void;
}

export async function readLaw({ contentDir }: LawSources): Promise<Law> {
  const acts = readCatalogue(contentDir).map((entry): LawAct => ({
    ...entry,
    asOf: null,
    sourceUrl: `https://zakon.rada.gov.ua/go/${encodeURI(entry.nreg)}`,
    provisionCount: 0,
    sections: [],
    provisions: [],
  }));
  return { acts: new Map(acts.map((act) => [act.id, act])), provisions: new Map() };
}
