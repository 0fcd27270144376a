import { z } from 'zod';
import { defineEndpoint } from '../client/index.ts';

const limit = z.int().min(5).max(130).nullable();
const words = z.string().trim().max(300);

/** What the map, a member of staff or an imported row says of a camera. */
export const cameraEntrySchema = z.object({
  // A box round Ukraine, which also catches the two written in the wrong order.
  lat: z.number().min(44).max(53),
  lon: z.number().min(22).max(41),
  road: words.min(1),
  km: z
    .string()
    .regex(/^\d{1,4}(\+\d{3})?$/)
    .nullable(),
  region: words,
  /** Where the camera looks, which is usually at oncoming traffic. */
  direction: words,
  speedLimit: limit,
  /** A second limit, which holds only as the note says. */
  seasonalLimit: limit,
  type: z.enum(['fixed', 'average']),
  note: words,
});
export type CameraEntry = z.infer<typeof cameraEntrySchema>;

const cameraSchema = z.object({
  id: z.string(),
  ...cameraEntrySchema.shape,
  /** The map carries no date, so this is when it was read. */
  updatedAt: z.iso.datetime(),
  monthOnly: z.boolean(),
  corrected: z.boolean(),
});
export type Camera = z.infer<typeof cameraSchema>;

export const getCameras = defineEndpoint({
  method: 'GET',
  path: '/cameras',
  request: z.object({}),
  reply: z.array(cameraSchema),
});
