import { plainNumber } from '@traffic-law/core/ids';
import { isCapitals, joinLines, type Line } from '../text/lines.ts';
import { NUMBER } from '../text/numbers.ts';
import { RANK, topicAt } from './headings.ts';
import type { Outline } from './outline.ts';
import { readSigns } from './signs.ts';

const SECTION = new RegExp(`^(${NUMBER})\\. ([^]+)$`);
const POINT = new RegExp(`^((?:\\d+\\.)+${NUMBER})\\.?(?: (?=[А-ЯІЇЄ"“«])([^]*))?$`);

function readPoints(outline: Outline, lines: readonly Line[], section: string): void {
  const pointAt = (at: number) => {
    const match = POINT.exec(lines[at]?.text ?? '');
    return match?.[1]?.startsWith(`${section}.`) ? match : null;
  };
  for (const [at, line] of lines.entries()) {
    const [, printed, text = ''] = pointAt(at) ?? [];
    const removed = outline.removedNumber(line, 'point');
    const topic = topicAt(lines, at, (next) => !!pointAt(next));
    if (printed) {
      outline.open('point', plainNumber(printed));
      outline.add({ ...line, text });
    } else if (removed) outline.addStub('point', removed, line);
    else if (topic) outline.openSection(topic);
    else outline.add(line);
  }
}

/** The road rules: sections of dotted points, then the signs and the markings, which use the same numbers again. */
export function readRoadRules(outline: Outline, lines: readonly Line[]): void {
  const starts = lines.flatMap(({ text, shape }, at) =>
    !shape && SECTION.test(text) && isCapitals(text) ? at : [],
  );
  for (const line of lines.slice(0, starts[0])) outline.add(line);

  for (const [index, start] of starts.entries()) {
    const [, number = '', title = ''] = SECTION.exec(lines[start]?.text ?? '') ?? [];
    const body = lines.slice(start + 1, starts[index + 1]);
    outline.openSection({ rank: RANK.section, label: `Розділ ${number}`, title: joinLines(title) });
    if (title === 'ДОРОЖНІ ЗНАКИ') readSigns(outline, body, 'sign');
    else if (title === 'ДОРОЖНЯ РОЗМІТКА') readSigns(outline, body, 'marking');
    else readPoints(outline, body, number);
  }
}
