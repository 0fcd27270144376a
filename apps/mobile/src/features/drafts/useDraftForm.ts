import { useForm } from '@tanstack/react-form';
import type { Draft } from '@traffic-law/core/draft';

/** Nothing is submitted and nothing blocks: every change goes to `onChange` as it is typed. */
export const useDraftForm = (initial: Draft, onChange: (draft: Draft) => void) =>
  useForm({
    defaultValues: initial,
    listeners: { onChange: ({ formApi }) => onChange(formApi.state.values) },
  });

export type DraftForm = ReturnType<typeof useDraftForm>;
