.preview {
  color-scheme: light dark;
  display: grid;
  grid-template-columns: 1fr auto minmax(310px, 1fr);
  gap: 24px;
  align-items: center;
  width: 100%;
  height: 100%;
  background: light-dark(#d9dde4, #1c1c20);
  color: light-dark(#1b1b1b, #fafafa);
  font:
    13px system-ui,
    sans-serif;
}
.preview-phone {
  grid-column: 2;
  position: relative;
  overflow: hidden;
  border-radius: 52px;
  box-shadow:
    0 0 0 8px #0b0b0d,
    0 24px 60px #0005;
}
.preview-phone::after {
  content: '';
  position: absolute;
  top: 11px;
  left: 134px;
  width: 125px;
  height: 36px;
  border-radius: 18px;
  background: #000;
}
.preview-phone iframe {
  display: block;
  width: 393px;
  height: min(852px, 100vh - 32px);
  border: 0;
}
.preview-panel {
  box-sizing: border-box;
  width: 300px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
  padding: 4px 18px 18px;
  border-radius: 20px;
  background: light-dark(#fff, #2a2a2e);
}
.preview-panel h2 {
  margin: 14px 0 4px;
  font-size: 15px;
  font-weight: 700;
}
.preview-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 31px;
}
.preview-panel :is(select, input, button) {
  padding: 3px 8px;
  border: 0;
  font: inherit;
  border-radius: 8px;
  background: light-dark(#f0f2f5, #3a3a40);
  accent-color: #84cc16;
}
.preview-panel input[type='number'] {
  width: 80px;
}
.preview-panel button {
  width: 100%;
  margin-top: 14px;
  padding: 9px;
  font-weight: 600;
  cursor: pointer;
}
