export const PANEL_CSS = `
.sim {
  inset: 0 0 0 auto;
  display: flex;
  align-items: center;
  margin: auto 0;
  padding: 0;
  overflow: visible;
  border: 0;
  background: none;
  color: #11181c;
  font:
    13px/1.35 system-ui,
    sans-serif;
}

html.desk .sim {
  inset: 0 auto 0 calc(var(--phone-left) + var(--phone-width) + var(--panel-gap));
}

.sim-body {
  box-sizing: border-box;
  width: min(var(--panel-width), 100vw - 24px);
  max-height: calc(100vh - 20px);
  padding: 16px 18px;
  overflow-y: auto;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 8px 32px rgb(40 25 20 / 20%);
}

.sim header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
}

.sim h2 {
  margin: 0;
  font-size: 18px;
}

.sim h3 {
  margin: 12px 0 4px;
  color: #852c3a;
  font-size: 11px;
  letter-spacing: 0.08em;
  text-transform: uppercase;
}

.sim p,
.sim time {
  margin: 2px 0 0;
  color: #5f666c;
  font-variant-numeric: tabular-nums;
}

.sim button,
.sim input {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

.sim button {
  cursor: pointer;
}

.sim .sim-tab {
  width: 20px;
  height: 56px;
  padding: 0;
  border-radius: 10px 0 0 10px;
  background: rgb(23 24 26 / 75%);
  color: #fff;
  font-size: 20px;
}

.sim-row {
  display: grid;
  grid-template-columns: 62px minmax(0, 1fr);
  align-items: center;
  margin-top: 5px;
}

.sim-choice {
  display: flex;
  padding: 2px;
  border-radius: 99px;
  background: #f0f0f0;
}

.sim-choice > * {
  flex: auto;
  min-width: 0;
  height: 26px;
  padding: 0 8px;
  border-radius: 99px;
  white-space: nowrap;
}

.sim-choice button:hover {
  background: #e2e3e5;
}

.sim .sim-choice input + button {
  flex: none;
  padding: 0 12px;
  background: #fff;
}

.sim .sim-choice button:active,
.sim .sim-choice button[aria-pressed='true'] {
  background: #852c3a;
  color: #fff;
}

.sim section:last-child {
  height: 118px;
  overflow: hidden;
  mask-image: linear-gradient(#000 80%, transparent);
}

.sim-log {
  margin: 0;
  padding: 0;
}

.sim-log li {
  display: grid;
  grid-template-columns: 62px 1fr;
  align-items: baseline;
  margin-top: 3px;
}

.sim-log time {
  font-size: 11px;
}
`;
