import { citeRef } from './cite.ts';

test.each([
  ['boats:122-2#4', 'ч. 4 ст. 122² Закону про човни'],
  ['sign:3.29', 'знак 3.29'],
  ['boats:final', 'Прикінцеві положення, Закон про човни'],
  ['boats:final#2-1', 'Прикінцеві положення, п. 2¹, Закон про човни'],
  ['boats:transitional', 'Перехідні положення, Закон про човни'],
  ['boats:preamble', 'Преамбула, Закон про човни'],
  ['boats:annex-7-1', 'Додаток 7¹, Закон про човни'],
  ['boats:annex-18.2', 'Додаток 2 до додатка 18, Закон про човни'],
  ['boats:signature', 'Закон про човни'],
])('%s is cited as «%s»', (ref, citation) => {
  expect(citeRef(ref, { shortName: 'Закон про човни', collection: 'laws' })).toBe(citation);
});
