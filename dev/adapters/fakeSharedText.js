import { createEmitter } from './createEmitter';

/** `controls.share(text)` without a subscriber is a cold launch: the text waits for the first one. */
export function createFakeSharedText() {
  const emitter = createEmitter();
  const queuedTexts = [];

  function deliverTexts() {
    return emitter.hasListeners() && Promise.all(queuedTexts.splice(0).map(emitter.emit));
  }

  return {
    subscribe(handler) {
      Promise.resolve().then(deliverTexts);
      return emitter.subscribe(handler);
    },
    controls: {
      async share(text) {
        queuedTexts.push(text);
        await deliverTexts();
      },
    },
  };
}
