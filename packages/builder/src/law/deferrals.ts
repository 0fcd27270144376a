import { parseRef, REF_PATTERN } from '@traffic-law/core/ids';
import { fingerprint } from '@traffic-law/core/text';
import { isLawText, type Block } from '@traffic-law/pack/law';
import { z } from 'zod';
import { readContent } from '../context/content.ts';
import type { Report } from '../context/report.ts';
import type { Law } from './types.ts';

const deferralSchema = z.strictObject({
  ref: z.string().regex(REF_PATTERN),
  /** The provision that defers it, and the fingerprint of the paragraph that says so. */
  by: z.string().regex(REF_PATTERN),
  clause: z.string(),
  /** The opening words of the paragraph of `by` that the notice's [bracketed words] lead to. */
  see: z.string().min(1),
  notice: z.string().regex(/^[^[\]]*\[[^[\]]+\][^[\]]*$/, 'must have one link in [brackets]'),
});

/** Puts a notice before printed words that the act's final provisions bring into effect only later. */
export function applyDeferrals(law: Law, contentDir: string, report: Report): void {
  for (const { ref, by, clause, see, notice } of readContent(contentDir, 'deferrals.yaml', deferralSchema)) {
    const { id, part } = parseRef(ref);
    const blocks = law.provisions.get(id)?.blocks;
    if (!blocks) continue;
    const at = blocks.findIndex((block) => isLawText(block) && (!part || block.part === part));
    const grounds = law.provisions.get(by)?.blocks ?? [];
    const seeAt = grounds.findIndex(({ text }) => text.startsWith(see));
    if (at < 0 || seeAt < 0 || !grounds.some(({ text }) => fingerprint(text) === clause)) {
      const message = `${by} no longer defers ${ref} in the words that were checked, so no notice is shown`;
      report.add({ step: 'law', kind: 'deferral-outdated', level: 'warning', message, ref });
      continue;
    }

    const link = { start: notice.indexOf('['), end: notice.indexOf(']') - 1, to: by, block: seeAt };
    const block: Block = { kind: 'notice', text: notice.replace(/[[\]]/g, ''), links: [link] };
    blocks.splice(at, 0, { ...block, ...(part && { part, derived: blocks[at]?.derived }) });
  }
}
