import { ENTRY_KINDS } from '@traffic-law/api/editing';
import { defineResource } from '../../resource.ts';
import { addEntryRoutes, addTopicRoutes } from './entries/entryRoutes.ts';
import { addPictureRoutes } from './pictures/pictureRoutes.ts';

export const editing = defineResource({
  setup(services) {
    for (const kind of ENTRY_KINDS) addEntryRoutes(services, kind);
    addTopicRoutes(services);
    addPictureRoutes(services);
  },
});
