import type { ProvisionId } from '@traffic-law/core/ids';
import type { Link, Provision } from '@traffic-law/pack/law';
import type { Scope } from './scope.ts';

const CODE = /(?<![\d.])\d\.\d+(?:\.\d+)?(?![.,]?\d|[⁰¹²³⁴-⁹])/g;
const NOUN =
  /(?<![а-яіїє])(?:(знак|табличк|табличц|табличок|покажчик)|(розмітк|розмітц|ліні)|пункт|підпункт|розділ)[а-яіїє]*/gi;

/** A code is a sign, a marking or a point by the last of those words before it. */
function kindAt(text: string, offset: number, own: string | null): string | null {
  const noun = [...text.slice(0, offset).matchAll(NOUN)].at(-1);
  if (!noun) return own;
  const kind = noun[1] ? 'sign' : noun[2] ? 'marking' : null;
  const between = text.slice(noun.index + noun[0].length, offset);
  const isListed = /^(?: [а-яіїє]+){0,3}(?:[\s\d.,()/-]|і |та|або|чи |й |[“"][^”"]*[”"])*$/.test(between);
  // Further from its noun, a code is certain only among paragraphs about that same kind.
  return isListed || kind === own ? kind : null;
}

export function signLinks(text: string, { provision, provisions }: Scope): Link[] {
  if (provision.actId !== 'pdr') return [];
  const own = /^(?:pdr:)?(sign|marking)/.exec(provision.id)?.[1] ?? null;
  return [...text.matchAll(CODE)].flatMap(({ 0: code, index: start }) => {
    const to = `${kindAt(text, start, own)}:${code}`;
    return provisions.has(to) ? { start, end: start + code.length, to } : [];
  });
}

export interface SignMention {
  target: ProvisionId;
  position: number;
  block: number;
}

/** Every sign and marking that a paragraph of another provision names, with those inside its ranges. */
export function signMentions(provisions: ReadonlyMap<ProvisionId, Provision>): SignMention[] {
  const all = [...provisions.values()];
  const codes = all.filter(({ kind }) => kind === 'sign' || kind === 'marking').map(({ id }) => id);
  const order = new Map(codes.map((id, at) => [id, at]));
  const seen = new Set<string>();

  return all.flatMap(({ id, position, blocks }) =>
    blocks.flatMap(({ text, links = [] }, block) => {
      const targets = links.flatMap(({ to, start }, at) => {
        const previous = links[at - 1];
        const [from, last] = [order.get(previous?.to ?? ''), order.get(to)];
        if (last === undefined) return [];
        const isRange = previous && from !== undefined && /^ ?[-–] ?$/.test(text.slice(previous.end, start));
        return isRange ? codes.slice(from + 1, last + 1) : to;
      });
      // A paragraph that several signs share is one mention, and is none of a sign that has it itself.
      const isNew = (target: string) =>
        target !== id &&
        !provisions.get(target)?.blocks.some((own) => own.text === text) &&
        !seen.has(target + text) &&
        seen.add(target + text);
      return targets.filter(isNew).map((target) => ({ target, position, block }));
    }),
  );
}
