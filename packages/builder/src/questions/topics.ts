import type { Question } from '@traffic-law/core/exam';
import { fold } from '@traffic-law/core/text';
import type Database from 'better-sqlite3';

/** A title in capitals as a sentence. Licence categories, «КАТЕГОРІЙ А1, А», keep their capitals. */
export function asSentence(title: string): string {
  if (title !== title.toUpperCase()) return title;
  const lower = title.toLowerCase().replace(/(?<=категорі[йї] )[^(]+/, (codes) => codes.toUpperCase());
  return lower.charAt(0).toUpperCase() + lower.slice(1);
}

const wordsOf = (title: string) =>
  `${fold(title)
    .replace(/\(.*\)/, '')
    .replace(/[^\p{L}]+/gu, ' ')
    .trim()} `;

/** Gives the one section of the act whose title is the topic's, or begins with all of its words. */
export function sectionFinder(db: Database.Database, actId: string): (topic: string) => Question['section'] {
  const sections = db
    .prepare<[string], { label: string; title: string; opensAt: string | null }>(
      `SELECT label, title, (
         SELECT p.id FROM provisions p JOIN sections inside ON inside.id = p.section_id
         WHERE p.act_id = s.act_id AND s.id IN (inside.id, inside.parent_id) ORDER BY p.position LIMIT 1
       ) AS opensAt FROM sections s WHERE act_id = ? AND parent_id IS NULL`,
    )
    .all(actId);
  return (topic) => {
    const [section, another] = sections.filter(({ title }) => wordsOf(title).startsWith(wordsOf(topic)));
    if (!section?.opensAt || another) return null;
    const label = `${section.label}. ${asSentence(section.title.replace(/\*+$/, ''))}`;
    return { label, opensAt: section.opensAt };
  };
}
