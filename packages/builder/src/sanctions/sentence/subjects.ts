import type { Subject } from '@traffic-law/core/sanctions';

const DRIVERS = /^(?:воді(?:я|їв)|осіб, які мають право керування)/;
const OFFICIALS = /посадов|^службових|^керівник/;
/** Not sole traders, whom the code calls «громадян - суб’єктів …» or «фізичних осіб - підприємців». */
const CITIZENS = /(?:^|(?:,| і| та| або) )(?:громадян|фізичних осіб)(?! ?-|, які)/;

const ALSO_DRIVERS = /(?:,| і| та| або) водіїв/;
/** Those whom the words leave out: «громадян (крім посадових осіб)». */
const LEFT_OUT = /,? \(?(?:крім|за винятком|(?:які|що) не є) .*/;

export function classifySubject(description: string): Subject {
  const words = description.replace(LEFT_OUT, '');
  if (DRIVERS.test(words)) return OFFICIALS.test(words) ? 'all' : 'drivers';
  if (OFFICIALS.test(words)) return CITIZENS.test(words) || ALSO_DRIVERS.test(words) ? 'all' : 'officials';
  return CITIZENS.test(words) ? 'citizens' : 'other';
}
