import { Linter } from 'eslint';
import { hermes } from '../eslint.hermes.js';

const faultsOf = (code) => new Linter().verify(code, { rules: hermes.rules }).map(({ ruleId }) => ruleId);

test.each([
  'list.toSorted()',
  'structuredClone(value)',
  'new Intl.Segmenter()',
  'format.formatToParts(1)',
  'new TextDecoder("windows-1251")',
  'document.title',
  'crypto.randomUUID()',
  'Object.groupBy(list, key)',
  'map.values().map(name)',
  '/[a-z]/v',
])('the linter refuses %s in code for phones', (code) => {
  expect(faultsOf(code)).toEqual([expect.stringContaining('no-restricted')]);
});

test.each([
  '[...list].sort()',
  'new TextDecoder("utf-8", { fatal: true })',
  'new TextDecoder()',
  'Object.values(map).map(name)',
  '(document) => document.title',
])('the linter accepts %s', (code) => expect(faultsOf(code)).toEqual([]));
