import type { PenaltyKind } from '@traffic-law/core/sanctions';

const BAN = '(?:позбавленням?|обмеженням) права';
const WORKS = '(?:роботи|роботами|робіт)';

/** Penalties that run for a term. The administrative code names them in the accusative, the criminal in the instrumental. */
export const TIMED: [PenaltyKind, string][] = [
  ['drivingBan', `${BAN} керува(?:ння|ти) транспортним(?:и засобами| засобом)`],
  ['vesselBan', `${BAN} керування всіма видами плавучих засобів`],
  ['machineBan', `${BAN} керування зазначеними машинами`],
  ['huntingBan', `${BAN} полювання`],
  [
    'officeBan',
    `${BAN} обіймати (?:певні посади (?:або|чи|і|та) займатися певною діяльністю|посади, [^;]+?,(?= на строк))`,
  ],
  ['officeBan', 'забороною здійснення лобіювання'],
  ['communityWork', `громадськ(?:і|ими) ${WORKS}`],
  ['usefulWork', `(?:виконання )?суспільно корисн(?:их|і) ${WORKS}`],
  ['correctiveLabour', `виправн(?:і|ими) ${WORKS}`],
  ['guardhouse', 'арешт(?:ом)? з утриманням на гауптвахті'],
  ['arrest', '(?:адміністративний )?арешт(?:ом)?'],
  ['probation', 'пробаційним наглядом'],
  ['restriction', 'обмеженням волі'],
  ['serviceRestriction', 'службовим обмеженням(?: для військовослужбовців)?'],
  ['disciplinaryBattalion', 'триманням [ув] дисциплінарному батальйоні'],
  ['prison', 'позбавленням волі'],
];

export const PLAIN: [PenaltyKind, string][] = [
  ['other', 'попередження, якщо порушення вчинене вперше'],
  ['warning', 'попередження'],
  ['life', 'довічним позбавленням волі'],
];

/** Penalties whose object is free text, which runs on to the next penalty or offender. */
export const OPEN_ENDED: [PenaltyKind, string][] = [
  ['vehicleSeizure', 'оплатним вилученням транспортного засобу'],
  ['vehicleConfiscation', 'конфіскацією транспортн(?:ого засобу|их засобів)'],
  ['propertyConfiscation', 'конфіскаці(?:єю|ю) майна'],
  ['confiscation', 'конфіскаці(?:єю|ю)'],
  ['seizureOrConfiscation', 'оплатним вилученням (?:або|чи) конфіскацією'],
  ['paidSeizure', 'оплатним вилученням'],
  ['seizure', 'вилученням'],
  [
    'other',
    '(?:відшкодування|(?:тимчасов\\S+ )?обмеженням?|забороною|заборону|позбавленням?|анулюванням?|видворенням?)',
  ],
];

const anyOf = (penalties: [PenaltyKind, string][]) =>
  `(?:${penalties.map(([, pattern]) => pattern).join('|')})`;

export const TIMED_START = anyOf(TIMED);
export const PENALTY_START = anyOf([...TIMED, ...PLAIN, ...OPEN_ENDED]);
