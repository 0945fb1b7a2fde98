// Browsers refuse to play before the first click, and a pause aborts a pending play.
const EXPECTED_ERROR_NAMES = ['NotAllowedError', 'AbortError'];

/** Loops the sound of the first ringing alert in `<audio id="alert-sound">`. */
export function playAlertSounds({ alarmScheduler, soundFiles }) {
  const audio = Object.assign(new Audio(), { id: 'alert-sound', loop: true });
  document.head.append(audio);
  let ringingTrigger;

  async function playRingingSound() {
    const trigger = ringingTrigger;
    if (!trigger || !audio.paused) {
      return;
    }
    const uri = await soundFiles.controls.getPlaybackUri(trigger.sound);
    if (trigger === ringingTrigger) {
      audio.src = uri;
      await audio.play().catch(error => {
        if (!EXPECTED_ERROR_NAMES.includes(error.name)) {
          throw error;
        }
      });
    }
  }

  function updateSound() {
    const trigger = alarmScheduler.controls.getAlerts().find(alert => alert.isSounding)?.trigger;
    if (trigger?.id !== ringingTrigger?.id) {
      ringingTrigger = trigger;
      audio.pause();
      playRingingSound();
    }
  }

  alarmScheduler.controls.subscribe(updateSound);
  document.addEventListener('pointerup', playRingingSound);
  updateSound();
}
