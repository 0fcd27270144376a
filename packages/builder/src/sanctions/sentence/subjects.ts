import type { Subject } from '@traffic-law/core/sanctions';

const DRIVERS = /^(?:воді(?:я|їв)|осіб, які мають право керування)/;
const OFFICIALS = /посадов|^службових|^керівник/;
/** Not sole traders, whom the code calls «громадян - суб’єктів …» or «фізичних осіб - підприємців». */
const CITIZENS = /(?:^|(?:,| і| та| або) )(?:громадян|фізичних осіб)(?! ?-|, які)/;

export function classifySubject(words: string): Subject {
  if (DRIVERS.test(words)) return 'drivers';
  if (OFFICIALS.test(words)) return CITIZENS.test(words) ? 'all' : 'officials';
  return CITIZENS.test(words) ? 'citizens' : 'other';
}
