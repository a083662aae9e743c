.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 40px;
  overflow: auto;
  background: #dfe3e8;
}
.phone {
  position: relative;
  display: flex;
  width: min(390px, 100vw);
  height: min(844px, 100vh - 40px);
  overflow: hidden;
  border-radius: 28px;
  box-shadow:
    0 0 0 8px #111827,
    0 24px 60px rgb(0 0 0 / 30%);
}
.panel,
.dialog {
  display: flex;
  flex-direction: column;
  gap: 10px;
  width: 290px;
  padding: 20px;
  border-radius: 20px;
  background: #fff;
  color: #1f2937;
  font:
    14px/1.45 Roboto,
    system-ui,
    sans-serif;
}
:is(.panel, .dialog) :is(h1, h2, ol, p) {
  margin: 0;
}
.panel h1 {
  font-size: 20px;
}
.panel ol {
  padding-left: 20px;
}
:is(.panel, .dialog) h2 {
  margin-top: 8px;
  color: #6b7280;
  font-size: 12px;
  letter-spacing: 0.5px;
  text-transform: uppercase;
}
:is(.panel, .dialog) :is(button, select) {
  padding: 10px 14px;
  border: 0;
  border-radius: 10px;
  background: #e0ebfe;
  color: #1d58db;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
:is(.panel, .dialog) button.primary {
  background: #2563eb;
  color: #fff;
}
.panel progress {
  width: 100%;
  height: 6px;
  overflow: hidden;
  border: 0;
  border-radius: 3px;
  appearance: none;
  background: #e5e7eb;
}
.panel progress::-webkit-progress-bar {
  background: none;
}
.panel progress::-webkit-progress-value {
  background: #2563eb;
}
.panel input {
  accent-color: #2563eb;
}
.row {
  display: flex;
  gap: 8px;
}
.row button {
  flex-grow: 1;
}
.field {
  display: grid;
  gap: 4px;
}
.panel h2:last-child::after {
  content: ' · none';
}
.notification {
  padding: 10px 14px;
  border-radius: 12px;
  background: #f3f4f6;
}
.scrim {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 50%);
}
