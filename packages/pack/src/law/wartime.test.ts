import { wartimePartsOf } from './wartime.ts';

const article = (...dispositions) => ({
  blocks: dispositions.flatMap((text, at) => [
    { kind: 'text', text, part: String(at + 1) },
    { kind: 'sanction', text: 'карається доганою.', part: String(at + 1) },
  ]),
});

test.each([
  ['в умовах воєнного стану', 'martialLaw'],
  ['в умовах воєнного або надзвичайного стану', 'martialLaw'],
  ['під час дії надзвичайного або воєнного стану', 'martialLaw'],
  ['в умовах воєнного чи надзвичайного стану', 'martialLaw'],
  ['в особливий період', 'specialPeriod'],
  ['в умовах особливого періоду', 'specialPeriod'],
])('a part «%s» is pointed to', (words, when) => {
  expect(wartimePartsOf(article('Політ на мітлі', `Політ ${words}`))).toEqual([
    { part: '2', block: 2, when },
  ]);
});

test('a part that excepts martial law is not, nor is the part that the article opens with', () => {
  const parts = article(
    'Політ в особливий період',
    'Політ в умовах особливого періоду, крім воєнного стану,',
  );
  expect(wartimePartsOf(parts)).toEqual([]);
});
