import { useState } from 'react';
import { i18n } from '../../../src/localization/i18n';

const DRAG_START_PX = 8;
const SWIPE_AWAY_PX = 80;

/** The system's heads-up alert. A sideways drag swipes it away, as does its close button. */
export function CompactAlert({ alert, controls, isSwipeReported }) {
  const { id, title } = alert.trigger;
  const [drag, setDrag] = useState(null);

  const swipeAway = () => controls.swipeAway(id, { isReported: isSwipeReported });

  function continueDrag(event) {
    if (drag && event.buttons > 0 && Math.abs(event.clientX - drag.startX) > DRAG_START_PX) {
      // Capturing the pointer also keeps the drag from ending as a click on a button.
      event.currentTarget.setPointerCapture(event.pointerId);
      setDrag({ ...drag, offset: event.clientX - drag.startX });
    }
  }

  function endDrag() {
    if (Math.abs(drag?.offset) > SWIPE_AWAY_PX) {
      swipeAway();
    }
    setDrag(null);
  }

  return (
    <section
      className="compact-alert"
      aria-label="System alert"
      style={{ translate: drag?.offset }}
      onPointerDown={event => setDrag({ startX: event.clientX, offset: 0 })}
      onPointerMove={continueDrag}
      onPointerUp={endDrag}
    >
      <header>
        On the Dot{alert.isVibrating && ' · vibrating'}
        <button aria-label="Swipe away" onClick={swipeAway}>
          ×
        </button>
      </header>
      <button className="compact-alert-title" onClick={() => controls.pressBody(id)}>
        {title}
      </button>
      <footer>
        {alert.actions.map(kind => (
          <button key={kind} onClick={() => controls.pressAction(id, kind)}>
            {i18n.t(`notification.${kind}`)}
          </button>
        ))}
      </footer>
    </section>
  );
}
