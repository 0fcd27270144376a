import type { Candidate } from './grading.ts';
import type { Category, Standards } from './schema.ts';

export const ageBandsOf = ({ tables }: Standards, category: string): string[] => [
  ...new Set(tables.filter((table) => table.category === category).map(({ ageBand }) => ageBand)),
];

/** Completes a choice. Categories have different age bands, so one that is not offered gives way to the nearest. */
export function fitCandidate(
  standards: Standards,
  { sex = 'm', frost = false, ageBand: wanted = '0', category: id }: Partial<Candidate>,
): { candidate: Candidate; category: Category } {
  const category = standards.categories.find((one) => one.id === id) ?? standards.categories[0];
  if (!category) throw new Error('The standards have no category');
  const distance = (band: string) => Math.abs(parseInt(band, 10) - parseInt(wanted, 10));
  const [ageBand = wanted] = ageBandsOf(standards, category.id).sort((a, b) => distance(a) - distance(b));
  return { candidate: { category: category.id, sex, ageBand, frost }, category };
}
