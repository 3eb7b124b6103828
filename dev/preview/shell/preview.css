.preview {
  display: flex;
  flex: 1;
  min-width: 0;
}
.preview-screen {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  isolation: isolate;
  user-select: none;
}
/* A phone draws neither scroll bars nor the browser's focus ring around a text field. */
.preview-screen * {
  scrollbar-width: none;
}
.preview-screen :is(input, textarea) {
  outline: none;
}

.preview-framed {
  align-items: center;
  justify-content: center;
  gap: 56px;
  background: #e6e7e1;
}
.preview-framed .preview-screen {
  flex: none;
  border-radius: 44px;
  box-shadow:
    0 0 0 10px #141714,
    0 24px 60px rgb(0 0 0 / 35%);
}
/* The camera cut-out and the home bar. */
.preview-framed .preview-screen::before,
.preview-framed .preview-screen::after {
  content: '';
  position: absolute;
  z-index: 1;
  left: 50%;
  translate: -50%;
  border-radius: 20px;
  pointer-events: none;
}
.preview-framed .preview-screen::before {
  top: 10px;
  width: 104px;
  height: 28px;
  background: #000;
}
.preview-framed .preview-screen::after {
  bottom: 8px;
  width: 134px;
  height: 5px;
  background: #868e88;
}

.preview-panel {
  width: 340px;
  overflow-y: auto;
  color: #141714;
  font:
    14px/20px Barlow_500Medium,
    sans-serif;
}
.preview-panel header {
  margin-bottom: 10px;
}
.preview-panel h1 {
  margin: 0;
  font:
    28px/32px BarlowCondensed_700Bold,
    sans-serif;
}
.preview-panel h2 {
  margin: 0 0 6px;
  color: #9a4522;
  font:
    12px/16px Barlow_700Bold,
    sans-serif;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}
.preview-panel section {
  margin-bottom: 10px;
  padding: 10px 16px;
  border: 1px solid #dfe1dc;
  border-radius: 18px;
  background: #fff;
}
.preview-panel p {
  margin: 4px 0 0;
  color: #4f5752;
  font-size: 13px;
  line-height: 18px;
  overflow-wrap: anywhere;
}
.preview-panel code {
  color: #141714;
  font-size: 13px;
  user-select: all;
}
.preview-panel label,
.preview-row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 32px;
}
.preview-panel label output,
.preview-value {
  margin-left: auto;
  color: #4f5752;
}
.preview-panel :is(input, select, button) {
  accent-color: #b4532a;
  font: inherit;
}
.preview-panel :is(input[type='number'], select, button) {
  box-sizing: border-box;
  width: 150px;
  padding: 3px 8px;
  border: 1px solid #dfe1dc;
  border-radius: 8px;
  background: #f7f7f4;
}
.preview-panel input[type='range'] {
  width: 150px;
  margin: 0;
}
.preview-panel [role='switch'] {
  width: 36px;
  height: 22px;
  margin: 0;
  border-radius: 11px;
  background: #868e88 radial-gradient(circle, #fff 8px, transparent 8.5px) left / 22px no-repeat;
  appearance: none;
  cursor: pointer;
}
.preview-panel [role='switch']:checked {
  background-color: #b4532a;
  background-position: right;
}
.preview-panel .preview-notification {
  padding: 8px 12px;
  border-radius: 12px;
  background: #f7e9e1;
  color: #141714;
}
.preview-notification strong {
  display: block;
  font:
    14px/20px Barlow_700Bold,
    sans-serif;
}

.preview-dialog {
  inset: auto 12px 40px;
  z-index: 1;
  width: auto;
  padding: 20px;
  border: 0;
  border-radius: 18px;
  background: #fff;
  box-shadow: 0 0 0 100vh rgb(0 0 0 / 40%);
}
.preview-dialog output {
  display: block;
  margin: 12px 0;
  overflow-wrap: anywhere;
  user-select: text;
}
