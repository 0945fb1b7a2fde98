// The native side of expo-audio. Like the real one, it loads asynchronously and never throws for a
// file that it cannot decode.
import { Platform } from 'react-native';

const LOAD_DURATION_MS = 20;

/** `findFile(uri)` returns `{ durationSec, isErrorEventMissed }`, or undefined for no file. */
export function createFakeExpoAudioModule(findFile) {
  const state = { players: new Set(), audioMode: {} };

  class AudioPlayer {
    constructor({ uri }) {
      this.uri = uri;
      this.listeners = new Set();
      this.currentStatus = { isLoaded: false, duration: 0, didJustFinish: false, error: null };
      this.timeoutIds = [setTimeout(() => this.finishLoading(), LOAD_DURATION_MS)];
      state.players.add(this);
    }

    emitStatus(changes) {
      this.listeners.forEach(listener => listener({ ...this.currentStatus, ...changes }));
    }

    finishLoading() {
      const file = findFile(this.uri);
      if (file?.durationSec) {
        Object.assign(this.currentStatus, { isLoaded: true, duration: file.durationSec });
        // AVPlayer can become ready after its item, whose event then has no duration.
        this.emitStatus(Platform.OS === 'ios' ? { duration: 0 } : {});
        const emitEnd = () => this.playing && this.emitStatus({ didJustFinish: true });
        this.timeoutIds.push(setTimeout(emitEnd, file.durationSec * 1000));
      } else if (!file?.isErrorEventMissed) {
        this.emitStatus({ error: 'Source error' });
      }
    }

    addListener(eventName, listener) {
      if (eventName === 'playbackStatusUpdate') {
        this.listeners.add(listener);
      }
      return { remove: () => this.listeners.delete(listener) };
    }

    assertNotReleased() {
      if (!state.players.has(this)) {
        throw new Error('Cannot use shared object that was already released');
      }
    }

    play() {
      this.assertNotReleased();
      this.playing = true;
    }

    remove() {
      this.assertNotReleased();
    }

    release() {
      this.timeoutIds.forEach(clearTimeout);
      state.players.delete(this);
    }
  }

  const nativeModule = {
    AudioPlayer,
    AudioRecorder: class {},
    async setAudioModeAsync(audioMode) {
      state.audioMode = audioMode;
    },
  };
  return { nativeModule, state };
}
