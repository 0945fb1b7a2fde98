// The behavior that the sagas rely on, for the real schedulers and the fake alike.
import { describeActions, describeDelivery } from './schedulerContractAlerts';
import {
  describeDeliveryRecord,
  describeRingNow,
  describeStoredActions,
} from './schedulerContractRecovery';
import { setUpContractDevice } from './schedulerContractDevice';
import {
  describePermission,
  describeRegistration,
  describeSystemLimit,
} from './schedulerContractTriggers';

/** schedulerContractDevice.js describes the driver. `traits` is `{ listsUnscheduledTriggers }`. */
export function describeSchedulerContract(name, createDriver, traits) {
  describe(`scheduler contract: ${name}`, () => {
    const device = setUpContractDevice(createDriver);

    describePermission(device);
    describeRegistration(device, traits);
    describeSystemLimit(device);
    describeDelivery(device);
    describeActions(device);
    describeDeliveryRecord(device);
    describeRingNow(device);
    describeStoredActions(device);
  });
}
