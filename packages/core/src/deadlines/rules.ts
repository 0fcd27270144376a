import type { ProvisionId } from '../ids/index.ts';

/**
 * - `inPerson`: issued by the police or another body, as at a stop; `court`: by a judge.
 * - `camera`: recorded automatically, or photographed parking, and served later.
 * - `windscreen`: the notice left on a car, before any ruling is served.
 * - `uncontested`: a recruitment centre's, on the person's own application (article 279-9).
 * - `haulage`: a road-haulage offence of article 14-3.
 */
export type RulingKind = 'inPerson' | 'court' | 'camera' | 'windscreen' | 'uncontested' | 'haulage';

export type DeadlineKind = 'halfPrice' | 'pay' | 'appeal' | 'nameDriver';

/** The event from which the law counts. */
export type Start = 'issued' | 'served' | 'offence' | 'inForce';

export interface DeadlineRule {
  kind: DeadlineKind;
  days: number;
  from: Start;
  source: ProvisionId;
}

const rule = (kind: DeadlineKind, days: number, from: Start, article: string): DeadlineRule => ({
  kind,
  days,
  from,
  source: `kupap:${article}`,
});

const PAY = rule('pay', 15, 'served', '307');
const APPEAL = rule('appeal', 10, 'issued', '289');
const APPEAL_ONCE_IN_FORCE = rule('appeal', 10, 'inForce', '289');
const CAMERA_PAY = rule('pay', 30, 'inForce', '300-1');

export const DEADLINE_RULES: Record<RulingKind, DeadlineRule[]> = {
  inPerson: [PAY, APPEAL],
  court: [PAY, rule('appeal', 10, 'issued', '294')],
  camera: [
    rule('halfPrice', 10, 'inForce', '300-1'),
    CAMERA_PAY,
    APPEAL_ONCE_IN_FORCE,
    rule('nameDriver', 20, 'inForce', '279-3'),
  ],
  windscreen: [rule('halfPrice', 10, 'offence', '300-1'), CAMERA_PAY, APPEAL_ONCE_IN_FORCE],
  uncontested: [rule('halfPrice', 10, 'inForce', '300-3'), rule('pay', 30, 'inForce', '300-3'), APPEAL],
  haulage: [rule('pay', 10, 'inForce', '300-2'), APPEAL_ONCE_IN_FORCE],
};

/** The date that a person reads off each kind of paper. */
export const ASKED_DATE: Record<RulingKind, Exclude<Start, 'inForce'>> = {
  inPerson: 'issued',
  court: 'issued',
  camera: 'served',
  windscreen: 'offence',
  uncontested: 'issued',
  haulage: 'served',
};

/** Article 291: days from the asked date until the ruling takes force. A notice is no ruling, so its date tells nothing. */
export const DAYS_UNTIL_IN_FORCE: Partial<Record<RulingKind, number>> = {
  camera: 0,
  haulage: 0,
  uncontested: APPEAL.days,
};

export const TAKING_FORCE_SOURCE = 'kupap:291';
export const ENFORCEMENT = { factor: 2, source: 'kupap:308' } as const;
/** An uncontested fine is set at the sanction's minimum. */
export const UNCONTESTED_SOURCE = 'kupap:279-9';

/** Every article that the deadlines rest on, so that a build can report a change in one. */
export const DEADLINE_SOURCES: ProvisionId[] = [
  ...new Set([
    ...Object.values(DEADLINE_RULES).flatMap((rules) => rules.map(({ source }) => source)),
    TAKING_FORCE_SOURCE,
    ENFORCEMENT.source,
    UNCONTESTED_SOURCE,
  ]),
];
