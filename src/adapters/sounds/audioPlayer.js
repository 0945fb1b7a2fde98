import { createAudioPlayer as createExpoPlayer, setAudioModeAsync } from 'expo-audio';
import { SECOND_MS } from '../../constants/time';

// A file that cannot be decoded does not throw, and its error event can precede the listener.
const LOAD_TIMEOUT_MS = 5 * SECOND_MS;
// On iOS the load event can carry a duration of 0, and a paused player sends no further event.
const LOAD_POLL_INTERVAL_MS = 100;

/**
 * Loads `uri` and passes each status of the loaded player to `handleStatus(status, finish)`.
 * `result` resolves to the argument of `finish` or rejects on a decoding failure, and the player
 * is released in both cases.
 */
function openPlayer(uri, handleStatus) {
  const player = createExpoPlayer({ uri });
  let finish;
  let subscription;
  let timeoutId;
  let intervalId;

  function clearLoadTimers() {
    clearTimeout(timeoutId);
    clearInterval(intervalId);
  }

  const result = new Promise((resolve, reject) => {
    const rejectDecoding = reason => reject(new Error(`Cannot decode uri=${uri}: ${reason}`));
    const checkStatus = status => {
      if (status.error) {
        rejectDecoding(status.error);
      } else if (status.isLoaded && status.duration > 0) {
        clearLoadTimers();
        handleStatus(status, resolve);
      }
    };
    finish = resolve;
    timeoutId = setTimeout(
      rejectDecoding,
      LOAD_TIMEOUT_MS,
      `not loaded within ${LOAD_TIMEOUT_MS} ms`,
    );
    subscription = player.addListener('playbackStatusUpdate', checkStatus);
    intervalId = setInterval(() => checkStatus(player.currentStatus), LOAD_POLL_INTERVAL_MS);
  }).finally(() => {
    clearLoadTimers();
    subscription.remove();
    // `remove` only unregisters the player from its module; `release` ends the playback.
    player.remove();
    player.release();
  });

  return { player, result, finish };
}

function finishAtEnd(status, finish) {
  if (status.didJustFinish) {
    finish();
  }
}

/** @returns {import('../contracts').AudioPlayer} */
export function createAudioPlayer() {
  let currentPlayback = null;

  function stop() {
    currentPlayback?.finish?.();
    currentPlayback = null;
  }

  return {
    async readDuration(uri) {
      return openPlayer(uri, (status, finish) => finish(status.duration)).result;
    },

    async play(uri) {
      stop();
      const playback = {};
      currentPlayback = playback;
      await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
      if (currentPlayback === playback) {
        const { player, result, finish } = openPlayer(uri, finishAtEnd);
        playback.finish = finish;
        player.play();
        await result;
      }
    },

    stop,
  };
}
