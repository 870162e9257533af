.screen,
.story {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  min-height: 0;
}

/* A phone draws neither permanent scroll bars nor focus rings. */
body:has(.screen) * {
  scrollbar-width: none;
  outline: none;
}

/* On a phone, a multiline input grows with its text. */
body:has(.screen) textarea {
  field-sizing: content;
}

/* The blend mode makes the bars dark on a light screen and light on a dark one. */
.status-bar,
.home-bar {
  position: fixed;
  z-index: 10000;
  color: white;
  mix-blend-mode: difference;
  pointer-events: none;
}

/* The colours of a call or an SOS would tint blended bars. */
body:has(
    [role='dialog'][aria-label='Call'],
    [aria-label='Return to call'],
    [data-testid='sos-countdown']
  )
  :is(.status-bar, .home-bar) {
  mix-blend-mode: normal;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  gap: 7px;
  padding: 17px 28px 0 42px;
  font:
    16px Inter_600SemiBold,
    sans-serif;
}

.status-bar time {
  flex: 1;
}

.home-bar {
  inset: auto 0 0;
  width: 134px;
  height: 5px;
  margin: 0 auto 8px;
  border-radius: 3px;
  background: white;
}

body[data-in-background] .screen::after {
  content: 'The app is in the background';
  position: fixed;
  inset: 0;
  z-index: 9999;
  display: grid;
  place-items: center;
  background: rgb(14 16 21 / 82%);
  backdrop-filter: blur(18px);
  color: white;
  font:
    16px Inter_600SemiBold,
    sans-serif;
}

/* A browser scrolls a sheet's clipped container to reveal a focused control. A phone never does. */
div[style*='overflow: hidden'] {
  overflow: clip !important;
}
