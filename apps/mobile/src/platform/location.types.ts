import type { Position } from '@traffic-law/core/cameras';

export type Located = Position | 'denied' | 'unavailable';

export const LOCATION_TIMEOUT_MS = 15_000;
