/** Which version of a row this is. App and server keep the greater of two, by `compareVersions`. */
export type RowVersion = {
  /** When the member last edited the row; 0 if only the app ever wrote it. */
  updated_at: number;
  /** How many automatic writes followed that edit. */
  revision: number;
  device_id: string;
};

/** Negative when `a` loses to `b`. Device ids are ASCII, so this is also PostgreSQL's order under the C collation. */
export function compareVersions(a: RowVersion, b: RowVersion): number {
  return (
    a.updated_at - b.updated_at ||
    a.revision - b.revision ||
    Number(a.device_id > b.device_id) - Number(a.device_id < b.device_id)
  );
}

/** Always later than the version it replaces, even on a slow clock. */
export function editedVersion(replaced: RowVersion | undefined, now: number, deviceId: string): RowVersion {
  return { updated_at: Math.max(now, (replaced?.updated_at ?? 0) + 1), revision: 0, device_id: deviceId };
}

/**
 * The lowest version that still replaces `replaced`. It leaves `updated_at` alone, so it loses to any edit that the
 * member made meanwhile on another device.
 */
export function automaticVersion(replaced: RowVersion | undefined, deviceId: string): RowVersion {
  return { updated_at: replaced?.updated_at ?? 0, revision: (replaced?.revision ?? 0) + 1, device_id: deviceId };
}
