@font-face {
  font-family: Inter-Regular;
  src: url('/fonts/Inter-Regular.ttf');
}

@font-face {
  font-family: Inter-Medium;
  src: url('/fonts/Inter-Medium.ttf');
}

@font-face {
  font-family: Inter-SemiBold;
  src: url('/fonts/Inter-SemiBold.ttf');
}

@font-face {
  font-family: Inter-Bold;
  src: url('/fonts/Inter-Bold.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex-direction: column;
}

/* Without a layer of its own, an SVG is repainted whenever a sibling changes. */
svg {
  will-change: transform;
}

/* With `hidden`, focusing a row would scroll the viewport under its transforms. */
[data-testid='gantt-viewport'] {
  overflow: clip !important;
}

/* Text inputs draw their own focus border. */
:is(input, textarea):not(.stand-in *) {
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

/* The app draws the arrow of a select input. On a phone its value is body text. */
select {
  appearance: none;
  font-size: calc(16px * min(var(--font-scale, 1), 2)) !important;
  text-overflow: ellipsis;
}

/* This matches Text and TextInput. In Yoga they have no automatic minimum width, and do not shrink. */
:where([dir='auto']) {
  min-width: 0;
  flex-shrink: 0;
}

/* A sheet that opens at launch focuses its backdrop. */
[role='dialog'] button:empty {
  outline: none;
}

/*
 * On a phone, a covered screen keeps its layout. With `display: none`, its list
 * would measure each row as 0 high, mount all of them and lose its scroll position.
 */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * The toast's transparent host covers the window, and axe skips the contrast
 * of any text that lies under a visible element.
 */
div:has(> div > [data-testid='toastAnimatedContainer']) {
  visibility: hidden;
}

[data-testid='toastAnimatedContainer'] > * {
  visibility: visible;
}

/* A phone's scroll indicators take no width. */
* {
  scrollbar-width: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
.phone-insets > [style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;

  @media (orientation: landscape) {
    padding: 0 47px 21px !important;
  }
}
