// The `html` tag escapes every interpolated value.
import { readFileSync } from 'node:fs';
import { html, raw } from 'hono/html';

const HEAD = readFileSync(new URL('head.html', import.meta.url), 'utf8');

function renderAction({ label, path, body = {}, input, isSelected }) {
  return html`<form action="${path}" data-body="${JSON.stringify(body)}">
    ${input && html`<input name="${input.name}" value="${input.value}" aria-label="${input.label}" placeholder="${input.label}" required />`}
    <button class="${isSelected ? 'selected' : ''}">${label}</button>
  </form>`;
}

function renderRow({ cells, actions = [] }) {
  return html`<tr>
    ${cells.map(cell => html`<td>${cell?.href ? html`<a href="${cell.href}" target="_blank">${cell.label}</a>` : cell}</td>`)}
    <td><div class="actions">${actions.map(renderAction)}</div></td>
  </tr>`;
}

function renderSection({ title, description, columns, rows }) {
  const table = html`<table>
    <thead>
      <tr>
        ${columns.map(column => html`<th>${column}</th>`)}
        <td></td>
      </tr>
    </thead>
    <tbody>
      ${rows.map(renderRow)}
    </tbody>
  </table>`;
  return html`<section>
    <h2>${title}</h2>
    <p>${description}</p>
    ${rows.length > 0 ? table : html`<p class="empty">Nothing yet</p>`}
  </section>`;
}

export function renderConsole(sections) {
  return html`<!doctype html>
    <html lang="en">
      <head>
        ${raw(HEAD)}
      </head>
      <body>
        <header><h1>Dawnstall development console</h1></header>
        <main>${sections.map(renderSection)}</main>
        <output role="alert"></output>
      </body>
    </html>`;
}
