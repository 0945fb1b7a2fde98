import { URL } from 'whatwg-url-minimum';
import { AlarmSystem } from '../../../modules/alarm-system';

/** Returns the `text` of `onthedot://new?text=…`, '' if it has none, and null for any other URL. */
function parseNewAlarmUrl(value) {
  const url = URL.parse(value);
  const isNewAlarmUrl =
    url?.protocol === 'onthedot:' &&
    url.host.toLowerCase() === 'new' &&
    ['', '/'].includes(url.pathname);
  return isNewAlarmUrl ? (url.searchParams.get('text') ?? '') : null;
}

/** Native code queues each item, because it can arrive before JavaScript runs. */
async function takeTexts() {
  const items = await AlarmSystem.takeIncomingItems();
  return items
    .map(({ kind, value }) => (kind === 'url' ? parseNewAlarmUrl(value) : value))
    .filter(text => text !== null);
}

/** @returns {import('../contracts').SharedText} */
export function createSharedText({ logger }) {
  return {
    subscribe(handler) {
      async function deliverTexts() {
        try {
          (await takeTexts()).forEach(text => handler(text));
        } catch (error) {
          logger.log('adapterFailed', {
            adapterName: 'sharedText',
            methodName: 'subscribe',
            error,
          });
        }
      }

      const subscription = AlarmSystem.addListener('onIncomingItem', deliverTexts);
      deliverTexts();
      return () => subscription.remove();
    },
  };
}
