/** @returns {import('../../src/adapters/contracts').ShareSheet} */
export function createFakeShareSheet() {
  const sharedItems = [];
  let isFailing = false;

  return {
    async shareText({ title, text }) {
      if (isFailing) {
        throw new Error('Failed to open share dialog');
      }
      sharedItems.push({ title, text });
    },
    controls: {
      getSharedItems: () => [...sharedItems],
      setFailing(value) {
        isFailing = value;
      },
    },
  };
}
