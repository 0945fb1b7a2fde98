/* A popover is in the top layer, which the containment of the body does not clip. */
.control-panel {
  width: min(340px, 100vw - 24px);
  max-height: min(868px, 100vh - 24px);
  margin: auto;
  padding: 18px 20px;
  border-radius: 24px;
  background: var(--surface);
  box-shadow: 0 8px 32px rgb(0 0 0 / 12%);
  color: var(--text);
  font-size: 13px;
  line-height: 1.35;
  scrollbar-width: thin;
}
.control-panel::backdrop {
  background: rgb(0 0 0 / 45%);
}
.control-panel > header {
  display: flex;
  align-items: center;
  justify-content: space-between;
}
.control-panel h1 {
  font: 19px RedditSans-Bold;
}
.control-panel h2 {
  color: var(--text-secondary);
  font: 11px RedditSans-Bold;
  letter-spacing: 0.8px;
  text-transform: uppercase;
}
.control-panel section {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 6px;
  margin-top: 14px;
}
.control-panel p {
  color: var(--text-secondary);
  overflow-wrap: anywhere;
}
.control-panel time {
  font: 17px RedditSans-Medium;
}
.control-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
.control-panel button,
.control-panel select {
  padding: 6px 11px;
  border-radius: 10px;
  background: var(--surface-secondary);
  font-family: RedditSans-Medium;
}
.control-panel select {
  width: 180px;
  padding-inline: 7px;
}
.control-panel button:hover:enabled {
  background: var(--accent);
  color: var(--on-accent);
}
.control-panel button:disabled {
  opacity: 0.5;
}
.control-panel input {
  width: 16px;
  height: 16px;
  accent-color: var(--accent);
}
.control-row {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

@media (min-width: 760px) {
  .control-panel {
    margin-left: calc(50vw + 65px);
    width: min(340px, 50vw - 77px);
  }
  .control-panel::backdrop,
  .control-panel > header button {
    display: none;
  }
  .status-bar {
    pointer-events: none;
  }
}
