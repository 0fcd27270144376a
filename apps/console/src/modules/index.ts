import { audit } from './audit/index.ts';
import { banks } from './banks/index.ts';
import { editing } from './editing/index.ts';
import { feeds } from './feeds/index.ts';
import { jobs } from './jobs/index.ts';
import { packs } from './packs/index.ts';
import { signals } from './signals/index.ts';
import { staff } from './staff/index.ts';
import type { ConsoleModule } from './types.ts';

/** In the menu's order. */
export const modules: ConsoleModule[] = [signals, packs, editing, banks, feeds, jobs, staff, audit];
