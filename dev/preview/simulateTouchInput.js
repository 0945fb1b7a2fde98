// Makes the mouse and the keyboard behave as input does on a phone, where react-native-web does not.
const TOUCH_SLOP_PX = 10;
const WHEEL_COLUMN_SELECTOR = '[role="slider"]';
const WHEEL_VISIBLE_ROW_COUNT = 3;
// The duration of the browser's smooth scroll to a clicked row, with a margin.
const ROW_ANIMATION_MS = 400;

/** On a phone a swipe cancels the press of the control where it started. */
function cancelClickAfterDrag() {
  let startX = 0;
  window.addEventListener('pointerdown', event => (startX = event.clientX), { capture: true });
  window.addEventListener(
    'click',
    event => {
      // `detail` is 0 for a click from the keyboard.
      if (event.detail > 0 && Math.abs(event.clientX - startX) > TOUCH_SLOP_PX) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
}

/** react-native-web ignores `snapToOffsets`. CSS snapping cannot reach the unmounted rows. */
function snapTimeWheels() {
  window.addEventListener(
    'scrollend',
    ({ target }) => {
      if (target.parentElement?.matches(WHEEL_COLUMN_SELECTOR)) {
        const rowHeight = target.clientHeight / WHEEL_VISIBLE_ROW_COUNT;
        const top = Math.round(target.scrollTop / rowHeight) * rowHeight;
        target.scroll({ top, behavior: 'smooth' });
      }
    },
    { capture: true },
  );
}

/** A mouse wheel sends no `onScrollBeginDrag`, so it must not interrupt the scroll to a row. */
function blockWheelDuringRowAnimation() {
  let animationEndTime = 0;
  window.addEventListener(
    'click',
    event => {
      if (event.target.closest(WHEEL_COLUMN_SELECTOR)) {
        animationEndTime = event.timeStamp + ROW_ANIMATION_MS;
      }
    },
    { capture: true },
  );
  window.addEventListener(
    'wheel',
    event => {
      if (event.timeStamp < animationEndTime) {
        event.preventDefault();
      }
    },
    { capture: true, passive: false },
  );
}

/** react-native-web ignores `submitBehavior`, and would insert a line break. */
function blurOnDoneKey() {
  window.addEventListener(
    'keydown',
    event => {
      if (event.key === 'Enter' && event.target.matches('textarea[enterkeyhint="done"]')) {
        event.preventDefault();
        event.target.blur();
      }
    },
    { capture: true },
  );
}

export function simulateTouchInput() {
  blurOnDoneKey();
  cancelClickAfterDrag();
  snapTimeWheels();
  blockWheelDuringRowAnimation();
}
