import { Cron } from 'croner';
import { z } from 'zod';

const address = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

const isLoopback = (url: string) => /^(localhost|127(\.\d+){3}|\[::1\])$/.test(new URL(url).hostname);

function isCron(pattern: string): boolean {
  try {
    return new Cron(pattern).nextRun() !== null;
  } catch {
    return false;
  }
}

export const portalSettings = z
  .object({
    PORTAL_URL: address.default('https://data.rada.gov.ua'),
    /** The portal asks for 5 to 7 seconds between requests. */
    PORTAL_PAUSE_MS: z.coerce.number().int().min(0).default(5000),
    PORTAL_SCHEDULE: z.string().refine(isCron, 'expected a cron pattern').default('30 3 * * *'),
    COMMONS_URL: z.union([z.literal('none'), address]).optional(),
    /** An address or an e-mail of whoever runs the server. Wikimedia requires one of every client. */
    COMMONS_CONTACT: z
      .string()
      .regex(/^[ -~]+$/, 'expected an address or an e-mail in Latin letters')
      .optional(),
  })
  .refine(({ PORTAL_URL, PORTAL_PAUSE_MS }) => PORTAL_PAUSE_MS >= 1000 || isLoopback(PORTAL_URL), {
    path: ['PORTAL_PAUSE_MS'],
    message: 'the portal allows 60 requests a minute, so the pause is 1000 or more',
  })
  .transform(
    ({ PORTAL_URL: url, PORTAL_PAUSE_MS: pauseMs, PORTAL_SCHEDULE, COMMONS_URL, COMMONS_CONTACT }) => {
      // A trial against a local portal must not wander off to the real Commons.
      const commonsUrl = COMMONS_URL ?? (isLoopback(url) ? 'none' : 'https://commons.wikimedia.org');
      return {
        url,
        pauseMs,
        schedule: PORTAL_SCHEDULE,
        commons:
          commonsUrl === 'none' || !COMMONS_CONTACT
            ? null
            : { url: commonsUrl, contact: COMMONS_CONTACT, pauseMs: isLoopback(commonsUrl) ? pauseMs : 1000 },
      };
    },
  );

export type PortalSettings = z.output<typeof portalSettings>;
export type CommonsSettings = NonNullable<PortalSettings['commons']>;
