import { colors, tones } from '../../theme';

/** Extends the receipt's stylesheet. No text depends on a background colour. */
export const STATEMENT_STYLESHEET = `
h2, h3 { color: ${colors.primary}; }
h2 { font-size: 1.35rem; line-height: 1.3; }
h3 { font-size: 1rem; }
header h2 { flex: none; margin-left: 1rem; font-size: 1.65rem; line-height: 1.25; }

.summary { display: flex; flex-wrap: wrap; margin: 0.6rem -0.8rem 0.8rem; }
.summary > * { flex: 1 1 16rem; margin: 0.6rem 0.8rem; }
.closing { margin-top: 0.7rem; padding: 0.6rem 0.9rem; border-radius: 0.55rem; color: ${colors.success}; background: ${tones.success.background}; }
.closing.due { color: ${colors.warning}; background: ${tones.warning.background}; }
.closing b { display: block; font-size: 2.1rem; line-height: 1.2; }
.closing small { color: inherit; }
.summary h3 { margin-top: 0.8rem; }

.entries tbody { break-inside: avoid; border-bottom: 1px solid ${colors.controlBorder}; }
.entries tbody tr { border: 0; }
.entries tr > :nth-child(2) { width: 100%; text-align: left; white-space: normal; }
.entries td { padding-top: 0.4rem; padding-bottom: 0; vertical-align: baseline; }
.entries td:last-child { padding-left: 1.8rem; }
.entries td b { display: inline; font-size: 1rem; }
.entries .detail td { padding-top: 0.1rem; font-size: 0.9rem; }
.entries tr:last-child td { padding-bottom: 0.4rem; }
.entries span { margin-left: 0.3rem; white-space: nowrap; }
.entries span, .detail td:nth-child(3) { color: ${colors.textSecondary}; }
.deduction b { color: ${colors.success}; }
.subtotals td { padding-top: 0.3rem; padding-bottom: 0.3rem; }
article td:first-child, article th:first-child { white-space: nowrap; }
article thead { display: table-header-group; }
article tbody tr { display: table-row; }

.sign-off { margin-top: 1rem; break-inside: avoid; }
.signatures { display: flex; justify-content: space-between; margin: 2.6rem 0 0.6rem; }
.signatures small { width: 46%; padding-top: 0.3rem; border-top: 1px solid ${colors.fieldBorder}; }
`;
