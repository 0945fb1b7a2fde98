/** @returns {import('../../src/adapters/contracts').IdGenerator} */
export function createFakeIdGenerator({ persistence }) {
  return {
    createId() {
      const sequenceNumber = persistence.read('idGenerator.count', 0) + 1;
      persistence.write('idGenerator.count', sequenceNumber);
      return `00000000-0000-4000-8000-${String(sequenceNumber).padStart(12, '0')}`;
    },
  };
}
