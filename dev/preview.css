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
#system-dialog {
  width: 260px;
  border: 0;
  border-radius: 16px;
}
#system-dialog p {
  white-space: pre-wrap;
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
  #panel {
    display: block;
  }
}
