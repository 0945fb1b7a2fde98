@font-face {
  font-family: RedditSans-Regular;
  src: url('/assets/assets/fonts/RedditSans-Regular.ttf');
}
@font-face {
  font-family: RedditSans-Medium;
  src: url('/assets/assets/fonts/RedditSans-Medium.ttf');
}
@font-face {
  font-family: RedditSans-Bold;
  src: url('/assets/assets/fonts/RedditSans-Bold.ttf');
}

:root {
  --inset-top: 47px;
  --inset-bottom: 26px;
  --page: #e4e8e2;
  --surface: #fff;
  --surface-secondary: #f1f3f0;
  --text: #111827;
  --text-secondary: #4b5563;
  --accent: #2f6f3f;
  --on-accent: #fff;
  height: 100%;
  background: var(--page);
  color-scheme: light dark;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #080d16;
    --surface: #161f2e;
    --surface-secondary: #273549;
    --text: #f1f5f9;
    --text-secondary: #b4c0d2;
    --accent: #6fcf85;
    --on-accent: #0f172a;
  }
}

/* The body is the phone's screen. Containment keeps modals, which attach to it, inside. */
:root body {
  height: 100%;
  margin: 0;
  contain: strict;
  background: var(--surface);
  font-family: RedditSans-Regular, sans-serif;
}

@media (min-width: 760px) {
  :root {
    position: absolute;
    inset: 0 360px 0 0;
    width: 390px;
    height: min(844px, 100vh - 48px);
    margin: auto;
  }
  :root body {
    border-radius: 48px;
    box-shadow:
      0 0 0 10px #14181f,
      0 0 0 12px #454c57,
      0 28px 60px 8px rgb(0 0 0 / 30%);
  }
}

/* A small phone has a plain status bar and a home button. */
@media (max-width: 359px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--inset-top) 0 var(--inset-bottom) !important;
}

#main-root,
#alert-root {
  position: absolute;
  inset: 0;
  display: flex;
}

/* A phone draws no scroll bars at rest, and a drag selects no text. */
body > div:not(#system-root) * {
  scrollbar-width: none;
}
body > div:not(#system-root) :not(input, textarea) {
  user-select: none;
}

/* A TextInput draws no focus outline on a phone, and can shrink below its intrinsic width. */
body > div:not(#system-root) :is(input, textarea) {
  min-width: 0;
  outline: none;
}

/* The defaults of a native view, which react-native-web omits for these elements. */
:where(body > div:not(#system-root) :is(input, textarea, svg)) {
  position: relative;
}
body > div:not(#system-root) svg {
  flex-shrink: 0;
}

/* A react-native-web modal has z-index 9999. */
#alert-root {
  z-index: 10001;
}

#alert-root:empty,
body[data-locked='true'] > div:not(#alert-root, #system-root) * {
  visibility: hidden !important;
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}

/* A phone's scroll view does not keep its visible rows in position when content is inserted. */
* {
  overflow-anchor: none;
}

/* A pressable does not centre its text on a phone. */
button[role] {
  text-align: inherit;
}

/* React Native reads `left` as the start of the layout direction. */
.text-left:not(.text-center) {
  text-align: -webkit-match-parent !important;
}

/* An empty TextInput has the direction of its placeholder. `dir="auto"` reads only the value. */
:is(input, textarea):placeholder-shown {
  direction: inherit;
}
