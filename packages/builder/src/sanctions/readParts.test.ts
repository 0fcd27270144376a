import { describeLiabilities } from '@traffic-law/core/sanctions';
import { readPunishedParts } from './readParts.ts';

const NM = 'неоподатковуваних мінімумів доходів громадян';
const FINE = 'тягне за собою накладення штрафу';

const text = (words, part = '1') => ({ kind: 'text', text: words, part });
const sanction = (words, part = '1') => ({ kind: 'sanction', text: words, part });
const ruling = (words) => ({ kind: 'notice', text: `${words} визнано неконституційним` });

const read = (...blocks) =>
  Object.fromEntries(
    readPunishedParts({ inForce: true, blocks: [text('Гра на сопілці -'), ...blocks] }).map(
      ({ part, liabilities }) => [part, describeLiabilities(liabilities, 'uk').replaceAll('\u00a0', ' ')],
    ),
  );

describe('a sanction of several paragraphs', () => {
  test('has every offender', () => {
    expect(
      read(sanction(`${FINE} на громадян до двох ${NM};`), text(`на посадових осіб - до семи ${NM}.`)),
    ).toEqual({ 1: 'громадянам: до 34 ₴; посадовим особам: до 119 ₴' });
  });

  test('has every step', () => {
    expect(
      read(
        sanction(`${FINE} в розмірі:`),
        text(`двох ${NM} - у разі дощу;`),
        text(`семи ${NM} - у разі снігу.`),
      ),
    ).toEqual({ 1: '34 ₴ / 119 ₴' });
  });

  test('gives no sum where a later paragraph makes it a rate', () => {
    expect(read(sanction(`${FINE} в розмірі двох ${NM}`), text('за кожну сопілку.'))).toEqual({ 1: '' });
  });

  test('ends at its full stop', () => {
    expect(read(sanction(`${FINE} до двох ${NM}.`), text('сопілкою є кожна дудка.'))).toEqual({
      1: 'до 34 ₴',
    });
  });
});

test.each(['Тягне за собою', 'тягне'])('a sanction that opens with «%s» is not lost', (opening) => {
  expect(read(text(`${opening} накладення штрафу до двох ${NM}.`))).toEqual({ 1: 'до 34 ₴' });
});

test('two sanctions in a part are its cases, but never two offences', () => {
  const [first, second] = [sanction(`${FINE} до двох ${NM};`), sanction(`${FINE} до семи ${NM}.`)];
  expect(read(text('удень -'), first, text('уночі -'), second)).toEqual({ 1: 'до 34 ₴ / до 119 ₴' });
  expect(read(first, text('1-1. Гра на трубі -'), second)).toEqual({ 1: '' });
});

describe('a ruling of the Constitutional Court', () => {
  const first = sanction(`${FINE} до двох ${NM} з конфіскацією сопілки.`);
  const second = [text('Гра на трубі -', '2'), sanction(`${FINE} до семи ${NM}.`, '2')];

  test.each(['Частину першу статті 7', 'Положення абзацу другого частини першої статті 7'])(
    'noted after the part («%s») leaves it no penalty',
    (subject) => {
      expect(read(first, ruling(subject), ...second)).toEqual({ 2: 'до 119 ₴' });
    },
  );

  test('on another part changes nothing', () => {
    expect(read(first, ruling('Частину третю статті 7'))).toEqual({ 1: 'до 34 ₴ + конфіскація' });
  });

  test('against a mandatory penalty makes it optional', () => {
    const subject =
      'Положення частини першої статті 7, а саме „з конфіскацією сопілки“ (щодо безальтернативності),';
    expect(read(ruling(subject), first)).toEqual({ 1: 'до 34 ₴ + конфіскація (можливо)' });
  });

  test('against other words of the sanction leaves no sum', () => {
    expect(read(ruling('Положення частини першої статті 7, а саме «до двох»,'), first)).toEqual({ 1: '' });
  });
});
