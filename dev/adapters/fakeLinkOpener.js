import { createEmitter } from './createEmitter';

/** @returns {import('../../src/adapters/contracts').LinkOpener} */
export function createFakeLinkOpener() {
  const openings = createEmitter();
  const openedLinks = [];

  return {
    async openLink(url) {
      openedLinks.push(url);
      await openings.emit(url);
    },
    controls: { getOpenedLinks: () => [...openedLinks], subscribe: openings.subscribe },
  };
}
