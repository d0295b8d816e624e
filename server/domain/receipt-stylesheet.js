// No text depends on a background colour, which a phone may leave out of a PDF.
export const RECEIPT_STYLESHEET = `
@page { margin: 10mm; }
* { box-sizing: border-box; margin: 0; padding: 0; }
html { font-size: 11.5px; -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; }
body {
  color: #242424; line-height: 1.4; font-variant-numeric: tabular-nums; overflow-wrap: anywhere;
  font-family: -apple-system, Roboto, 'PingFang SC', 'Noto Sans CJK SC', sans-serif;
}
svg { display: block; }
small, dt, th, summary { color: #595A5C; font-weight: 400; }
small, th, summary { font-size: 0.87rem; }
small { display: block; }
code { display: block; width: 32.5ch; max-width: 100%; font: 0.83rem/1.4 Menlo, monospace; word-break: break-all; }

.content { padding-top: 1.3rem; }
header { display: flex; justify-content: space-between; align-items: flex-start; }
h1 { color: #233E55; font-size: 1.65rem; line-height: 1.25; }
header p { margin-top: 0.2rem; color: #4A6276; font-weight: 500; letter-spacing: 0.03em; }
.reference {
  flex: none; margin-left: 1rem; padding: 0.3rem 0.8rem; text-align: center;
  border: 1.5px solid #233E55; border-radius: 0.55rem;
}
.reference b { display: block; color: #233E55; font-size: 1.45rem; line-height: 1.15; letter-spacing: 0.06em; }

.fields div { display: flex; margin-top: 0.2rem; }
.fields dt { flex: none; width: 5rem; }
.order { display: flex; justify-content: space-between; align-items: center; margin: 0.8rem 0 1rem; }
.order dd { font-weight: 500; }
.stamp {
  flex: none; max-width: 38%; margin: 0 0.3rem 0 0.6rem; padding: 0.15rem 0.6rem; text-align: center;
  color: #A8141C; font-size: 1.1rem; font-weight: 700; overflow-wrap: normal;
  border: 3.5px double; border-radius: 0.45rem; transform: rotate(-7deg);
}
.stamp.paid { color: #168035; }

table { width: 100%; border-collapse: collapse; }
tr, .totals, footer { break-inside: avoid; }
th, td { padding: 0.5rem 0 0.5rem 0.9rem; text-align: right; vertical-align: top; white-space: nowrap; }
th { padding-top: 0; border-bottom: 1.5px solid #233E55; }
tbody tr { border-bottom: 1px solid #D9E4EE; }
th:first-child, td:first-child { padding-left: 0; text-align: left; white-space: normal; }
td b { display: block; font-size: 1.07rem; font-weight: 600; }
td:first-child small { display: inline-block; margin-right: 0.9rem; }

.totals { padding: 0.5rem 0 1rem; }
.amounts div, .total div { display: flex; flex-wrap: wrap; justify-content: space-between; align-items: baseline; }
.amounts div { padding-top: 0.2rem; }
.balance div:first-child { margin-top: 0.5rem; padding-top: 0.5rem; border-top: 1px solid #D9E4EE; }
.balance dt, .balance dd { color: #233E55; font-weight: 700; }
.total { margin: 0.55rem 0 0.35rem; padding: 0.6rem 0.9rem 0.7rem; background: #ECF1F7; border-radius: 0.55rem; }
.total dt { margin-right: 0.8rem; }
.total dd { margin-left: auto; color: #233E55; font-weight: 500; text-align: right; }
.total div:first-child > * { color: #233E55; font-size: 1.15rem; font-weight: 700; }
.total div:first-child dd { font-size: 1.9rem; }

footer { display: flex; align-items: flex-start; padding-top: 0.9rem; border-top: 1px dashed #7392AA; }
.issuer { flex: 1; min-width: 0; }
.hash { margin: 0.6rem 0; }
figure { flex: none; width: 13rem; margin-left: 1.2rem; text-align: center; }
figure svg { width: 9rem; height: 9rem; margin: 0.3rem auto 1rem; }
figure b { color: #233E55; }

@media print {
  dt small { display: inline; margin-left: 0.6rem; }
}
@media screen {
  html { font-size: 15px; }
  body { padding: 0 12px 24px; background: linear-gradient(#233E55, #233E55) top / 100% 104px no-repeat #F6F8FA; }
  body > * { max-width: 620px; margin: 0 auto; }
  nav { display: flex; justify-content: space-between; align-items: center; padding: 8px 4px 0; color: #FFF; }
  nav b { font-size: 1.2rem; }
  nav a { padding: 12px 0 12px 16px; color: inherit; }
  article, .status {
    margin-top: 12px; overflow: hidden; background: #FFF; border-radius: 12px;
    box-shadow: 0 3px 8px rgba(22, 41, 58, 0.1);
  }
  .content { padding: 18px 16px; }
  .status { display: flex; padding: 16px; }
  .status svg { flex: none; width: 48px; height: 48px; margin-right: 12px; padding: 11px; border-radius: 50%; }
  .status h2 { font-size: 1.2rem; }
  .status p { margin-top: 4px; color: #595A5C; }
  .status a {
    display: inline-block; margin-top: 14px; padding: 12px 24px; border-radius: 99px;
    color: #FFF; background: #233E55; font-weight: 700; text-decoration: none;
  }
  .success { color: #168035; } .success svg { background: #ECFDF5; }
  .warning { color: #B54708; } .warning svg { background: #FFF3E3; }
  .error { color: #A8141C; } .error svg { background: #FDE9EA; }
  summary { padding: 13px 0; cursor: pointer; }
  details code { margin-bottom: 8px; }
  .provenance h2 { padding-bottom: 10px; color: #233E55; font-size: 1.2rem; border-bottom: 1.5px solid; }
  .provenance h3 { font-size: 1.07rem; font-weight: 600; }
  .provenance section { margin: 12px 0; padding-bottom: 12px; border-bottom: 1px solid #D9E4EE; }
  .provenance section > p { color: #595A5C; }
  .provenance ul { display: grid; grid-template-columns: 1fr 1fr; gap: 12px; list-style: none; }
  .thumbnail {
    display: block; margin-top: 10px; padding-bottom: 7px; overflow: hidden; text-align: center;
    color: #233E55; font-size: 0.87rem; font-weight: 500; text-decoration: none;
    background: #ECF1F7; border: 1px solid #D9E4EE; border-radius: 8px;
  }
  .thumbnail img { display: block; width: 100%; height: 104px; margin-bottom: 7px; object-fit: cover; }
  .viewer { display: none; position: fixed; top: 0; left: 0; z-index: 1; width: 100%; height: 100%; color: #FFF; background: #242424; }
  .viewer:target { display: flex; flex-direction: column; }
  .viewer p { display: flex; justify-content: space-between; align-items: center; padding-left: 16px; }
  .viewer a { padding: 16px; color: inherit; }
  .viewer img { flex: 1; width: 100%; min-height: 0; object-fit: contain; }
}
@media screen and (max-width: 520px) {
  thead { display: none; }
  table { border-top: 1.5px solid #233E55; }
  tbody tr { display: grid; grid-template-columns: 1fr auto; padding: 0.45rem 0; }
  td { padding-top: 0.15rem; padding-bottom: 0.15rem; }
  td:nth-child(2) { padding-left: 0; text-align: left; white-space: normal; }
  td:nth-child(2) small { display: inline-block; margin-left: 0.5rem; }
  td:last-child { grid-area: 1 / 2; }
  footer { display: block; }
  figure { margin: 1.2rem auto 0; }
}
`;
