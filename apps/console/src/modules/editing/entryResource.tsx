import type { EntryKind } from '@traffic-law/api/editing';
import type { ComponentType } from 'react';
import { CreateBase, ShowBase, type ResourceProps } from 'react-admin';
import { EntryForm } from './EntryForm.tsx';
import { EntryList } from './EntryList.tsx';

/** A refetch would put the stored text over what is being typed. */
const STILL = { refetchOnWindowFocus: false, refetchOnReconnect: false };

export const entryResource = (
  kind: EntryKind,
  label: string,
  icon: ComponentType,
  Fields: ComponentType,
): ResourceProps => ({
  name: kind,
  icon,
  options: { label },
  list: EntryList,
  edit: (
    <ShowBase queryOptions={STILL}>
      <EntryForm {...{ kind, label, Fields }} />
    </ShowBase>
  ),
  create: (
    <CreateBase>
      <EntryForm {...{ kind, label, Fields }} isNew />
    </CreateBase>
  ),
});
