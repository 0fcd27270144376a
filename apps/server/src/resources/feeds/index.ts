import { defineResource } from '../../resource.ts';
import { borderFeed } from './border/borderFeed.ts';
import { cameraFeed } from './cameras/cameraFeed.ts';
import { cameraReadings, corrections, eQueueReadings, guardReadings } from './collections.ts';
import { addJobs, feedSettings } from './jobs.ts';
import { addPublicRoutes } from './publicRoutes.ts';
import { loadSamples } from './samples.ts';
import { addStaffRoutes } from './staff/staffRoutes.ts';

export const feeds = defineResource({
  settings: feedSettings,
  collections: [guardReadings, eQueueReadings, cameraReadings, corrections],

  async setup(services, settings) {
    await loadSamples(services);
    addJobs(services, settings);
    addPublicRoutes(services);
    addStaffRoutes(services, borderFeed);
    addStaffRoutes(services, cameraFeed);
  },
});
