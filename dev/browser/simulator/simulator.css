body.desk {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  padding: 0 24px;
  background: #0b1120;
}
body.desk iframe {
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 48px);
  border: 10px solid #273349;
  border-radius: 44px;
  background: #f9fafb;
}
body.desk iframe.landscape {
  width: min(844px, 100vw - 400px);
  height: 390px;
}
body[data-map-label]::before {
  content: attr(data-map-label);
  position: fixed;
  z-index: 10;
  top: 0;
  left: 50%;
  translate: -50%;
  padding: 0 10px;
  border-radius: 0 0 8px 8px;
  background: #fde68a;
  color: #451a03;
  font: 600 10px/12px system-ui;
  white-space: nowrap;
  pointer-events: none;
}
body.screen-off::after {
  content: "Screen off";
  position: fixed;
  z-index: 10000;
  inset: 0;
  display: grid;
  place-items: center;
  background: #000;
  color: #94a3b8;
  font: 16px system-ui;
}
#simulator {
  position: fixed;
  z-index: 10001;
  top: 24%;
  left: 0;
  color: #e2e8f0;
  font: 14px system-ui;
  color-scheme: dark;
}
#simulator summary {
  padding: 8px 1px;
  border-radius: 0 8px 8px 0;
  background: #0b1120cc;
  font-size: 11px;
  writing-mode: vertical-rl;
  list-style: none;
  cursor: pointer;
}
#simulator:has(details[open]) {
  top: 0;
  max-width: 340px;
  max-height: 100vh;
  overflow-y: auto;
  background: #0b1120;
}
#simulator details[open] > summary {
  padding: 12px;
  font-size: 20px;
  font-weight: 700;
  writing-mode: initial;
  list-style: inside disclosure-open;
}
#simulator details > div {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(300px, 1fr));
  gap: 10px;
  padding: 0 12px 12px;
}
body.desk #simulator {
  position: static;
  flex: 0 1 1040px;
  max-width: none;
}
#simulator section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  align-content: start;
  gap: 8px;
  padding: 14px;
  border-radius: 18px;
  background: #1e293b;
}
#simulator .start {
  grid-column: 1 / -1;
  background: linear-gradient(135deg, #1e3a8a, #4c1d95);
}
#simulator dl {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 5px 14px;
  margin: 0;
}
#simulator dt {
  font-weight: 600;
}
#simulator dd {
  margin: 0;
}
#simulator fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  width: 100%;
  margin: 0;
  padding: 0;
  border: 0;
}
#simulator legend {
  padding: 0;
  color: #a9b6c9;
}
#simulator :is(h2, p, pre) {
  width: 100%;
  margin: 0;
  font: inherit;
  color: #a9b6c9;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
#simulator h2 {
  color: #f8fafc;
  font-weight: 700;
}
#simulator label {
  display: flex;
  align-items: center;
  gap: 4px;
}
#simulator button {
  padding: 8px 14px;
  border: 0;
  border-radius: 99px;
  background: #334155;
  color: inherit;
  font: inherit;
  cursor: pointer;
}
#simulator button:disabled {
  opacity: 0.5;
  cursor: default;
}
#simulator button:enabled:hover {
  background: #2563eb;
}
