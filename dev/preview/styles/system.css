.status-bar {
  position: absolute;
  inset: 0 0 auto;
  z-index: 10003;
  display: flex;
  align-items: center;
  justify-content: space-between;
  width: 100%;
  height: var(--inset-top);
  padding: 0 calc(var(--inset-top) * 0.7);
  color: #fff;
  font:
    min(15px, var(--inset-top) * 0.6) RedditSans-Bold,
    sans-serif;
  mix-blend-mode: difference;
}
.status-bar::before {
  content: attr(data-time);
}
.status-bar::after {
  content: '';
  width: 1.6em;
  height: 0.8em;
  padding: 1px 0.4em 1px 1px;
  border: 1px solid;
  border-radius: 4px;
  background: currentcolor content-box;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 64px);
  z-index: 10003;
  width: 128px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
  backdrop-filter: blur(8px) grayscale(1) invert(1) contrast(20);
  pointer-events: none;
}

.lock-screen {
  position: absolute;
  inset: 0;
  z-index: 10000;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: calc(var(--inset-top) + 56px) 24px calc(var(--inset-bottom) + 32px);
  background: linear-gradient(170deg, #1e2a4a, #101626 55%, #2a1f3d);
  color: #fff;
  font-size: 18px;
}
.lock-screen time {
  margin-bottom: auto;
  font: 84px / 1.1 RedditSans-Medium;
}
.lock-screen button {
  padding: 14px 36px;
  border-radius: 999px;
  background: #39405a;
}

.compact-alerts {
  position: absolute;
  inset: var(--inset-top) 10px auto;
  z-index: 10002;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
}
.lock-screen ~ .compact-alerts {
  top: calc(var(--inset-top) + 200px);
}
.compact-alert {
  padding: 12px 14px;
  border-radius: 24px;
  background: #1b1e24;
  box-shadow: 0 8px 28px rgb(0 0 0 / 35%);
  color: #fff;
  touch-action: none;
  user-select: none;
}
.compact-alert header {
  display: flex;
  justify-content: space-between;
  color: #c5cad3;
  font-size: 12px;
}
.compact-alert-title {
  width: 100%;
  padding: 2px 0 10px;
  overflow: hidden;
  font: 17px RedditSans-Bold;
  text-align: left;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.compact-alert footer {
  display: flex;
  gap: 6px;
}
.compact-alert footer button {
  flex: auto;
  padding: 10px 0;
  border-radius: 999px;
  background: #363b45;
  font: 14px RedditSans-Medium;
}

/* The full-screen alert covers the lock screen and its notifications. */
#alert-root:not(:empty) ~ #system-root :is(.lock-screen, .compact-alerts) {
  display: none;
}
