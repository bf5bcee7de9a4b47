/* The document that runs the app. */

.phone * {
  outline: none;
  scrollbar-width: none;
}

/* As on a phone, text in a row breaks inside a long word instead of widening the row. */
:where(.phone [dir='auto']) {
  min-width: 0;
}

/* react-native-safe-area-context reads the insets from the padding of this hidden element. */
.phone body > [style*='safe-area-inset-top'] {
  padding: 44px 0 24px !important;
}

@media (max-height: 667px) {
  .phone body > [style*='safe-area-inset-top'] {
    padding: 20px 0 0 !important;
  }
}

#print-frame {
  position: fixed;
  visibility: hidden;
}

/* The document that holds the phone frame and the control panel. */

.shell {
  display: flex;
  flex: 1;
  align-items: safe center;
  justify-content: center;
  gap: 40px;
  padding: 16px;
  overflow: auto;
  background: #dae1ec;
  color: #1a2b3c;
  font:
    14px/20px system-ui,
    sans-serif;
}

.shell iframe {
  flex: none;
  border: 8px solid #0d1b2a;
  border-radius: 44px;
  background: Canvas;
  box-shadow: 0 16px 40px #1b4f8a33;
}

.shell aside {
  width: 300px;
  padding: 20px;
  border-radius: 20px;
  background: #ffffff;
}

.shell h1 {
  margin: 0;
  font-size: 20px;
}

.shell section {
  display: grid;
  gap: 8px;
  margin-top: 14px;
  padding-top: 12px;
  border-top: 1px solid #e8eef4;
}

.shell h2 {
  margin: 0;
  color: #1b4f8a;
  font-size: 13px;
}

.shell label,
.shell p {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0;
}

.shell .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}

.shell button,
.shell select {
  padding: 4px 10px;
  border: 1px solid #d1dce8;
  border-radius: 8px;
  background: #f5f8fc;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

.shell button:active {
  background: #d1dce8;
}

.shell select {
  width: 140px;
}

.shell a,
.shell input {
  color: #1b4f8a;
  accent-color: #1b4f8a;
}
