export const PHONE_CSS = `
html {
  --panel-width: 344px;
  --panel-gap: 44px;
}

html.desk {
  --phone-left: calc((100vw - var(--phone-width) - var(--panel-gap) - var(--panel-width)) / 2);
  overflow: hidden;
  background: radial-gradient(circle at 35% 30%, #f3efe9, #d9d3ca);
}

html.desk body {
  position: fixed;
  top: round((100vh - var(--phone-height)) / 2, 1px);
  left: round(var(--phone-left), 1px);
  width: var(--phone-width);
  height: var(--phone-height);
  /* Makes the body the frame of whatever is fixed inside it, such as a dialog. */
  contain: strict;
  border-radius: 46px;
  box-shadow:
    0 0 0 9px #17181a,
    0 0 0 11px #55585d,
    0 24px 60px 8px rgb(40 25 20 / 35%);
}

/* The camera's island, and the home bar. */
html.desk body::before,
html.desk body::after {
  content: '';
  position: absolute;
  z-index: 10000;
  margin: auto;
  border-radius: 99px;
  pointer-events: none;
}

html.desk body::before {
  inset: 10px 0 auto;
  width: 108px;
  height: 30px;
  background: #000;
}

html.desk-landscape body::before {
  inset: 0 auto 0 10px;
  width: 30px;
  height: 108px;
}

html.desk body::after {
  inset: auto 0 7px;
  width: 130px;
  height: 5px;
  background: #7b7f84;
}
`;
