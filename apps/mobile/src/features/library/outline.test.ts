import { findInContents, outline } from './outline';

const article = (number, sectionId, title = '') => ({
  id: `act:${number}`,
  number,
  sectionId,
  title,
  lead: '',
});
const contents = {
  sections: [
    { id: 1, parentId: null, label: 'Розділ I' },
    { id: 2, parentId: 1, label: 'Глава 1' },
    { id: 3, parentId: null, label: 'Розділ II' },
  ],
  provisions: [
    article('1', null),
    article('12', 2),
    article('12-2', 2, 'Вигаданий ШТРАФ'),
    article('122', 3),
  ],
};
const names = (lines) =>
  lines.map((line) => line.provision?.number ?? `${line.section.label} ${line.span.join('–')}`);

test('a closed section hides its chapters and articles, and shows their span', () => {
  expect(names(outline(contents, () => false))).toEqual(['1', 'Розділ I 12–12-2', 'Розділ II 122']);
  expect(names(outline(contents, (id) => id < 3))).toEqual([
    '1',
    'Розділ I 12–12-2',
    'Глава 1 12–12-2',
    '12',
    '12-2',
    'Розділ II 122',
  ]);
});

test.each([
  ['12', ['12', '12-2', '122']],
  ['ст. 12²', ['12-2']],
  [' 12 2 ', ['12-2']],
  ['штраф', ['12-2']],
  ['9', []],
])('"%s" finds %j', (typed, numbers) => {
  expect(findInContents(contents, typed).map(({ number }) => number)).toEqual(numbers);
});
