body {
  display: flex;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: #ecf1f7;
  color: #233e55;
  font:
    14px/1.5 Roboto,
    system-ui,
    sans-serif;
}
#phone {
  display: flex;
  width: 100%;
  height: 100%;
  overflow: hidden;
  scrollbar-width: none;
}
#phone * {
  scrollbar-width: none;
}
/* On a phone an icon keeps its size; in CSS it would shrink. */
#phone svg {
  flex-shrink: 0;
}
/* On a phone a covered screen keeps its layout. Without one, its list would render every row. */
#phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
  contain: strict;
}
/* On a phone unchanged lines keep their layout. Chromium repeats it for a nested flex column. */
#phone [data-testid='order-lines'] {
  display: block;
}
/* A phone does not draw the lines outside its screen again. */
#phone [data-testid='order-lines'] > button {
  width: 100%;
  content-visibility: auto;
  contain-intrinsic-height: auto 42px;
}
#phone [data-scaled] {
  font-size: var(--font-size) !important;
  line-height: var(--line-height) !important;
}
#panel {
  display: none;
  position: fixed;
  left: calc(50% + 240px);
  width: 230px;
}
#panel h1 {
  font-size: 18px;
}
#panel dt {
  margin-top: 8px;
  font-weight: 700;
  user-select: all;
}
#panel dd {
  margin: 0;
}
#panel label {
  display: block;
}
#printer-output {
  display: none;
  position: fixed;
  inset: 0 calc(50% + 220px) 0 0;
  padding: 12px;
  overflow: auto;
}
/* One column of the paper is 8px wide and 16px tall, for a printer's 12 by 24 dots. */
.paper {
  width: calc(var(--column-count) * 8px);
  margin: 0 0 16px auto;
  padding: 28px 20px 0;
  background: #fff;
  color: #111;
  font:
    16px/16px 'Noto Sans Mono CJK SC',
    NSimSun,
    monospace;
  mask: conic-gradient(from -45deg at bottom, #000 90deg, #0000 0) 0 0 / 12px
    100%;
}
.paper div {
  min-height: 16px;
  padding: 2px 0;
  font-size: 0;
}
.paper span {
  display: inline-block;
  width: calc(var(--columns) * 8px);
  height: 16px;
  margin: 0 calc((var(--scale-x) - 1) * var(--columns) * 8px)
    calc((var(--scale-y) - 1) * 16px) 0;
  font-size: 16px;
  text-align: center;
  vertical-align: top;
  white-space: pre;
  transform: scale(var(--scale-x), var(--scale-y));
  transform-origin: 0 0;
}
.paper .inverted span {
  background: #111;
  color: #fff;
}
.paper canvas {
  image-rendering: pixelated;
}
#system-dialog {
  width: 260px;
  border: 0;
  border-radius: 16px;
}
#system-dialog p {
  white-space: pre-wrap;
}
#system-dialog img {
  width: 100%;
}
.calendar {
  display: grid;
  grid-template: 44px 24px repeat(6, 42px) / repeat(7, 1fr);
  place-items: center;
}
.calendar h2 {
  grid-column: span 5;
  justify-self: start;
  margin: 0;
  font-size: 16px;
}
.calendar button {
  width: 40px;
  height: 40px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  font: inherit;
  font-size: 18px;
}
.calendar button[aria-pressed='true'] {
  background: #233e55;
  color: #fff;
  font-weight: 700;
}
#sms {
  position: fixed;
  top: max(6px, calc(50% - 416px));
  padding: 6px 16px;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 2px 8px #0004;
  font-weight: 500;
}
@media (min-width: 500px) {
  #phone {
    width: 390px;
    height: min(844px, 100% - 24px);
    border: 8px solid #16293a;
    border-radius: 40px;
  }
}
@media (min-width: 960px) {
  #panel,
  #printer-output:not([hidden]) {
    display: block;
  }
}
