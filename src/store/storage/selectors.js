import { createSelector } from '@reduxjs/toolkit';

export const selectStorageStatus = state => state.storage.status;
export const selectIsStorageReady = state => selectStorageStatus(state) === 'ready';
export const selectUnreadableRecords = state => state.storage.unreadableRecords;
export const selectMigrationWrites = state => state.storage.migrationWrites;

export const selectDamagedRecords = createSelector(selectUnreadableRecords, records =>
  records.filter(record => record.reason === 'damaged'),
);

export const selectDamagedRecordCount = state => selectDamagedRecords(state).length;

export const selectNewerRecordCount = state =>
  selectUnreadableRecords(state).length - selectDamagedRecordCount(state);

export const selectUnreadableAlarmIds = createSelector(selectUnreadableRecords, records =>
  records.filter(record => record.kind === 'alarm').map(record => record.id),
);
