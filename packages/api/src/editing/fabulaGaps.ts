import { isCommonField } from '@traffic-law/core/fabula';

/** The placeholders and choices of a fabula that need a label of their own. The text may be half typed. */
export const gapsToLabel = (text: string): string[] =>
  [...new Set(Array.from(text.matchAll(/\{(\w+)\s*[:}]/g), ([, name = '']) => name))].filter(
    (name) => !isCommonField(name),
  );
