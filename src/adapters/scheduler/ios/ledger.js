// iOS keeps no record of an alert that the user swiped away. A trigger counts as delivered when the
// system held it and could ring at its time. The native files are readable before the first unlock.
import { AlarmSystem } from '../../../../modules/alarm-system';

/** Returns the entries by id. */
export async function readLedger() {
  const entries = Object.entries(JSON.parse(await AlarmSystem.readLedger()));
  return Object.fromEntries(entries.map(([id, entryJson]) => [id, JSON.parse(entryJson)]));
}

export function writeLedgerEntry(id, entry) {
  return AlarmSystem.writeLedgerEntry(id, JSON.stringify(entry));
}

export function removeLedgerEntry(id) {
  return AlarmSystem.removeLedgerEntry(id);
}

/**
 * Returns the time since which the system could ring without interruption: the later of the boot
 * and the first observation of the grant, or Infinity while `permission` is not granted.
 * `permissionId` is the ledger entry that records the observations.
 */
export async function getAvailableSince(permissionId, permission) {
  const isGranted = permission === 'granted';
  let entry = (await readLedger())[permissionId] ?? { isGranted: true, observedAt: 0 };
  if (entry.isGranted !== isGranted) {
    entry = { isGranted, observedAt: Date.now() };
    await writeLedgerEntry(permissionId, entry);
  }
  return isGranted ? Math.max(entry.observedAt, await AlarmSystem.getBootTime()) : Infinity;
}
