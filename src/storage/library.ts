import { ridePacking, trackPacking } from './columns';
import { createSlot } from './note';
import { createRecords } from './records';
import { rideSchema, routeSchema, settingsSchema, stravaLinkSchema } from './schemas';
import type { StagingDisk } from './staging';

export const routeRecords = createRecords('route', routeSchema, trackPacking);
export const rideRecords = createRecords('ride', rideSchema, ridePacking);
export const settingsSlot = createSlot('settings', settingsSchema);
export const stravaLinkSlot = createSlot('stravaLink', stravaLinkSchema);

export async function sweepLibrary(disk: StagingDisk): Promise<void> {
  await disk.sweep();
  await routeRecords.sweep(disk);
  await rideRecords.sweep(disk);
}
