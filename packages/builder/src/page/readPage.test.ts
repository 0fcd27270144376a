import { expect, test } from '@jest/globals';
import { portalPage } from '../testing/index.ts';
import { readPage } from './readPage.ts';

const page = portalPage(['Глава 1\n<br> ЗМІЇ', 'Змій&nbsp;&amp; <a href="#n1">нитка</a>']);

test('reads the act, its date and its paragraphs', () => {
  expect(readPage(page)).toEqual({
    nreg: '1-01',
    title: 'Про вигадку 1-01',
    asOf: '2026-03-01',
    status: 'Чинний',
    paragraphs: [{ text: 'Глава 1\nЗМІЇ' }, { text: 'Змій & нитка' }],
  });
});

test('the date is the text’s, not that of the order’s registration', () => {
  const order = page.replace('<h3>', '<h3>Реєстрація: від 11.11.2015 № 1/2</h3><h3>');
  expect(readPage(order).asOf).toBe('2026-03-01');
});

test('a byte order mark, Windows line ends and unclosed paragraphs change nothing', () => {
  expect(readPage(`\ufeff${page.replaceAll('\n', '\r\n').replaceAll('</p>', '')}`)).toEqual(readPage(page));
});

test('a table of data keeps its cells, and one that only lays text out gives paragraphs', () => {
  const data =
    '<div><table><tr><td><p>Вид</p></td><td><p>Маса,<br>кг</p></td></tr><tr><td></td><td>2</td></tr></table></div>';
  const layout = '<table><tr><td></td><td><p>ЗАТВЕРДЖЕНО</p></td></tr></table>';
  expect(readPage(portalPage([data, layout])).paragraphs).toEqual([
    { text: 'Вид\tМаса, кг\n\t2', table: true },
    { text: 'ЗАТВЕРДЖЕНО' },
  ]);
});

test('cells stay under their headings where others span rows or columns', () => {
  const table =
    '<table><tr><td rowspan=2>Вид</td><td colspan="2">Маса</td></tr><tr><td>удень</td><td>уночі</td></tr><tr><td>змій</td><td>1</td><td>2</td></tr></table>';
  expect(readPage(portalPage([table])).paragraphs[0].text).toBe('Вид\tМаса\t\n\tудень\tуночі\nзмій\t1\t2');
});

test('a page cut off anywhere is refused', () => {
  for (let length = 0; length < page.length; length++)
    expect(() => readPage(page.slice(0, length))).toThrow();
});

test.each([
  [' \n', 'the file is empty'],
  [page.slice(0, page.indexOf('нитка')), 'cut off'],
  [`${page.slice(0, page.indexOf('нитка'))}</body></html>`, 'cut off'],
  [
    '<html><head><title>429 Too Many Requests</title></head></html>',
    'error page or holds no act («429 Too Many Requests»)',
  ],
  ['{"error":"token"}', 'error page or holds no act'],
  [portalPage([]), 'no text'],
  [portalPage(['Змій'], { asOf: '' }), 'no date'],
  [portalPage(['\ufffd\ufffd\ufffd\ufffd']), 'not in UTF-8'],
])('names the cause of a bad page: %#', (html, cause) => {
  expect(() => readPage(html)).toThrow(cause);
});
