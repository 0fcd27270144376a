import type { BodyKind, Decider } from '@traffic-law/core/sanctions';
import type { Provision } from '@traffic-law/pack/law';
import { compareArticles, toArticleNumber } from './articleNumbers.ts';
import { readGrants, type Grant } from './readGrants.ts';

/** Chapter 17 of the administrative code names the bodies; the next chapter opens with article 245. */
const [FIRST_ARTICLE, NEXT_CHAPTER] = [218, 245];

/** Not «розглядати»: the paragraphs on who may act for a body repeat its list in pieces. */
const HEARS_CASES = /розгляда(?:є|ють) справи/;
/** A body that hears only the cases of some people: «справи про вчинені водіями військових … правопорушення». */
const ONLY_BY = /справи про (вчинені .+?) правопорушення/;
const SLICE = /^[ув] частині/;

const KINDS: Record<string, BodyKind> = { '221': 'court', '221-1': 'court', '222': 'police' };

export type DecidersOf = (article: string, part: string) => Decider[];

function covers({ first, last, parts, exceptParts }: Grant, article: string, part: string): boolean {
  const number = toArticleNumber(article);
  if (compareArticles(number, first) < 0 || compareArticles(number, last) > 0) return false;
  return (parts?.includes(Number(part)) ?? true) && !exceptParts?.includes(Number(part));
}

function grantsOf({ blocks }: Provision): Grant[] {
  return blocks
    .filter((block) => block.kind === 'text' && !block.void && HEARS_CASES.test(block.text))
    .flatMap(({ text }) => {
      const scope = ONLY_BY.exec(text)?.[1];
      return readGrants(text).map((grant) => (scope ? { ...grant, scope } : grant));
    });
}

/** A slice of the cases is an exception only where another body has the rest; some people's cases always are. */
function markSpecial(deciders: Decider[]): Decider[] {
  const isSlice = ({ scope = '' }: Decider) => SLICE.test(scope);
  const isOfSomePeople = ({ scope = '' }: Decider) => scope.startsWith('вчинені ');
  const hasRule = deciders.some((decider) => !isSlice(decider) && !isOfSomePeople(decider));
  return deciders.map((decider) =>
    isOfSomePeople(decider) || (hasRule && decider.kind === 'other' && isSlice(decider))
      ? { ...decider, special: true }
      : decider,
  );
}

/** Who hears each part of the administrative code, as the code itself says. */
export function readJurisdiction(articles: readonly Provision[]): DecidersOf {
  const bodies = articles
    .filter(({ kind, inForce, number }) => {
      const base = parseInt(number, 10);
      return kind === 'article' && inForce && base >= FIRST_ARTICLE && base < NEXT_CHAPTER;
    })
    .map((provision) => ({ provision, grants: grantsOf(provision) }));

  return (article, part) =>
    markSpecial(
      bodies.flatMap(({ provision: { id, number, title }, grants }): Decider[] => {
        const matching = grants.filter((grant) => covers(grant, article, part));
        const widest = matching.find(({ scope }) => !scope) ?? matching[0];
        if (!widest) return [];
        return [
          {
            kind: KINDS[number] ?? 'other',
            name: title,
            source: id,
            ...(widest.scope && { scope: widest.scope }),
          },
        ];
      }),
    );
}
