import { randomBytes } from 'node:crypto';
import { secretOf } from './code.ts';
import { keysOf, newCode, readCode } from './index.ts';

const secret = Uint8Array.from({ length: 16 }, (_, at) => at * 17);
const code = newCode(() => secret);
const entry = {
  collection: 'notes',
  id: 'n',
  seen: { a1: 5 },
  versions: [{ writer: 'a1', stamp: 5, slot: '', value: { id: 'n', text: 'таємне 🚓' } }],
};

describe('a code', () => {
  test('carries all 128 random bits, in eight groups of four', () => {
    expect(code).toMatch(/^([0-9A-Z]{4}-){7}[0-9A-Z]{4}$/);
    expect(secretOf(code)).toEqual(secret);
  });

  test.each([
    ['in lower case', code.toLowerCase()],
    ['with spaces and a new line', ` ${code.replace(/-/g, ' ')}\n`],
    ['with long dashes', code.replace(/-/g, '–')],
    ['with O for 0 and l for 1', code.replace(/0/g, 'O').replace(/1/g, 'l')],
    [
      'in Cyrillic look-alikes',
      code.replace(/[ACEHKMPTX0]/g, (letter) => 'асенкмртхо'['ACEHKMPTX0'.indexOf(letter)]),
    ],
  ])('is read %s', (_, typed) => expect(readCode(typed)).toEqual({ code }));

  test('with any one character wrong is refused', () => {
    const letters = code.replace(/-/g, '');
    for (let at = 0; at < letters.length; at++) {
      for (const wrong of '0123456789ABCDEFGHJKMNPQRSTUVWXYZЖ'.replace(letters[at], '')) {
        expect(readCode(letters.slice(0, at) + wrong + letters.slice(at + 1))).toEqual({ fault: 'mistyped' });
      }
    }
  });

  test.each(['', code.slice(1), `${code}7`, 'https://example.org'])(
    'of another length is refused: %s',
    (typed) => expect(readCode(typed)).toEqual({ fault: 'length' }),
  );
});

describe('sealing', () => {
  const keys = keysOf(code, randomBytes);

  test('opens with the same code, and never gives the same ciphertext twice', () => {
    const [first, second] = [keys.seal(entry), keys.seal(entry)];
    expect(keysOf(code, randomBytes).open(first)).toEqual([entry]);
    expect(second.key).toBe(first.key);
    expect(second.data).not.toBe(first.data);
  });

  test('opens with no other code, under no other key, and not once changed', () => {
    const sealed = keys.seal(entry);
    expect(keysOf(newCode(randomBytes), randomBytes).open(sealed)).toBe('damaged');
    expect(keys.open({ ...sealed, key: keys.seal({ ...entry, id: 'm' }).key })).toBe('damaged');
    expect(keys.open({ ...sealed, data: sealed.data.slice(0, -4) })).toBe('damaged');
  });

  // A code written on paper today must open its space in every later release.
  test('still derives and opens what format 1 did', () => {
    expect(keysOf('008J-4CT4-ANK7-F24S-NAXW-SQFE-ZYMF-NVBA', randomBytes).token).toBe(
      'qTnNx4BJH0pHV_T_2-PmYXBmJ6SsmNyylL6CBV83x8I',
    );
    expect(keys.seal(entry).key).toBe('LtJL-UdTRCjlJNvMrrmqtBJW');
    const data =
      'tnqN01Au6MZgJ4V0AQwpMtzdAwI8CcY8nDlr-9M5Yyyb2vBOq0WO8iMTq0Jjm3eYrOFNnz_yVuIqqzAFBp6xQDTCNvseRDvdlnH6Gqh_UQFbK_9lrfm1KrWE3uN0HlVXeKcx8T_a75MsMBqMvDJnrkxy4kqLKFlJsf5qkfa3a0htPOJCXzwOzwnzkhnDRLx2OR5HxCHuJkYXTqtF9U9z6vhNLQVcFPZY1VeRtMCyrO48hmNK2wlnv7pmzy4chrP7RtebH1feGa91r7lWtmTk';
    expect(keys.open({ key: 'LtJL-UdTRCjlJNvMrrmqtBJW', data })).toEqual([entry]);
  });
});
