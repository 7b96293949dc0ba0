import { storeHousehold, type DeviceServices, type OnProgress } from '../replica';
import type { Archive } from './read-archive';

/** Always a new device-only household, under a new id, so it can never merge into the one it came from. */
export function importArchive(
  device: DeviceServices,
  { meId, records }: Archive,
  householdId: string,
  onProgress?: OnProgress,
) {
  const renamed = records.map((record) =>
    record.type === 'household' ? { ...record, id: householdId } : record,
  );
  return storeHousehold(device, { householdId, meId, records: renamed }, onProgress);
}
