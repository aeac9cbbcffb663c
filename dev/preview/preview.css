html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  flex-direction: column;
  overflow: hidden;
}

/* Phones draw neither scroll bars that take up space nor a focus ring around a text input. */
* {
  scrollbar-width: none;
}

input:focus,
textarea:focus {
  outline: none;
}

/* A covered screen keeps its layout on a phone, and so its lists keep their position. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* A multiline input grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
.with-insets > [style*='safe-area-inset-top'] {
  padding: 54px 0 26px !important;
}

.notice,
.panel,
.camera input {
  font:
    14px/20px BricolageGrotesque-Regular,
    sans-serif;
}

.notice {
  margin: auto 32px;
  padding: 16px;
  border-radius: 10px;
  background: #f6e7b4;
  color: #6f5200;
}

.camera {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: #1c2526;
}

.camera input {
  width: 180px;
  padding: 12px;
  border: 0;
  border-radius: 6px;
  text-align: center;
}

.frame-layout {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  overflow: auto;
  background: #dfdbcc;
}

.frame-layout iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100% - 16px);
  border: 8px solid #0a2628;
  border-radius: 44px;
  background: #0a2628;
}

.panel {
  width: 280px;
  color: #0a2628;
}

.panel h1 {
  margin: 0;
  font: 22px BricolageGrotesque-SemiBold;
}

.panel h2 {
  margin: 20px 0 6px;
  font: 11px BricolageGrotesque-SemiBold;
  letter-spacing: 0.14em;
  text-transform: uppercase;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 32px;
  accent-color: #0b6b5a;
}

.panel :is(button, select, input:not([type])) {
  box-sizing: border-box;
  padding: 4px 8px;
  border: 1px solid #7f8b88;
  border-radius: 6px;
  background: #f5f2e8;
  color: inherit;
  font: inherit;
}

.panel button {
  margin: 6px 6px 0 0;
  cursor: pointer;
}

.panel :is(.notification, input:not([type])) {
  width: 100%;
  background: #ffffff;
  text-align: start;
}

code {
  font:
    12px IBMPlexMono-Regular,
    monospace;
  overflow-wrap: anywhere;
}
