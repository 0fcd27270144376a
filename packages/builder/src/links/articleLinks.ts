import { toRef } from '@traffic-law/core/ids';
import type { Link, Provision } from '@traffic-law/pack/law';
import { findArticleMentions, type ArticleMention, type Numeral } from '../parser/index.ts';
import type { Scope } from './scope.ts';

const hasPart = ({ blocks }: Provision, part: string) => blocks.some((block) => block.part === part);

/** Some pages print 14² as «142». Such a number is trusted only where the list before it has passed 14. */
function mayBeFlattened(
  { number }: Numeral,
  before: Numeral | undefined,
  actId: string,
  scope: Scope,
): boolean {
  // An act's own two-digit articles are cited all the time, and by editors who know them.
  if (number.includes('-') || (number.length < 3 && actId === scope.provision.actId)) return false;
  for (let cut = 1; cut < number.length; cut++) {
    const base = number.slice(0, cut);
    const isPassed = !!before && parseInt(before.number) > Number(base);
    if (!isPassed && scope.provisions.has(`${actId}:${base}-${number.slice(cut)}`)) return true;
  }
  return false;
}

function actOf(text: string, { end }: ArticleMention, scope: Scope): string | null {
  const owner = scope.names.ownerAfter(text, end);
  if (owner && typeof owner === 'object') return owner.actId;
  const isOwn = owner === 'this' || (owner === 'unnamed' && scope.speaksOnlyOfItself());
  return isOwn ? scope.provision.actId : null;
}

/** One part and its article make one link; several parts each have their own. */
function partLinks({ start, end, parts }: ArticleMention, target: Provision, articleEnd = end): Link[] {
  const known = parts.filter(({ number }) => hasPart(target, number));
  return known.map((part) => ({
    start: parts.length === 1 ? start : part.start,
    end: parts.length === 1 ? articleEnd : part.end,
    to: toRef(target.id, part.number),
  }));
}

function linksOf(text: string, mention: ArticleMention, scope: Scope): Link[] {
  const { parts, articles } = mention;
  if (!articles.length) return scope.provision.kind === 'article' ? partLinks(mention, scope.provision) : [];
  const actId = actOf(text, mention, scope);
  if (!actId) return [];

  return articles.flatMap((article, at) => {
    const target = scope.provisions.get(`${actId}:${article.number}`);
    if (target?.kind !== 'article' || mayBeFlattened(article, articles[at - 1], actId, scope)) return [];
    // «212-15» with no superscript is one article or a range.
    const next = articles[at + 1];
    const isPair = (left?: Numeral, right?: Numeral) =>
      !!left &&
      !!right &&
      /^ ?[-–] ?$/.test(text.slice(left.end, right.start)) &&
      parseInt(right.number) < parseInt(left.number);
    if (isPair(article, next) || isPair(articles[at - 1], article)) return [];

    const ofParts = at === 0 ? partLinks(mention, target, article.end) : [];
    if (ofParts.length && parts.length === 1) return ofParts;
    const start = at === 0 ? text.lastIndexOf(' ', article.start - 2) + 1 : article.start;
    return [...ofParts, { start: Math.max(start, mention.start), end: article.end, to: target.id }];
  });
}

export const articleLinks = (text: string, scope: Scope): Link[] =>
  findArticleMentions(text).flatMap((mention) => linksOf(text, mention, scope));
