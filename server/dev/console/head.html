<meta charset="utf-8" />
<meta name="viewport" content="width=device-width, initial-scale=1" />
<title>Dawnstall console</title>
<link rel="icon" href="data:," />
<style>
  body {
    margin: 0;
    background: #f6f8fa;
    color: #242424;
    font:
      14px/1.5 system-ui,
      sans-serif;
  }
  header {
    border-bottom: 3px solid #ffb547;
    background: #233e55;
    color: #fff;
  }
  h1,
  main {
    max-width: 1160px;
    margin: 0 auto;
    padding: 16px;
  }
  h1 {
    font-size: 18px;
  }
  h2 {
    margin: 0;
    color: #233e55;
    font-size: 16px;
  }
  section {
    margin-bottom: 16px;
    padding: 16px;
    overflow-x: auto;
    border: 1px solid #e5e7eb;
    border-radius: 12px;
    background: #fff;
  }
  p,
  th {
    margin: 0;
    color: #595a5c;
  }
  .empty {
    margin-top: 8px;
    font-style: italic;
  }
  table {
    width: 100%;
    margin-top: 8px;
    border-collapse: collapse;
    font-variant-numeric: tabular-nums;
  }
  th,
  td {
    padding: 6px 12px 6px 0;
    text-align: left;
  }
  th {
    font-size: 12px;
  }
  tbody tr {
    border-top: 1px solid #e5e7eb;
  }
  .actions,
  form {
    display: flex;
    justify-content: flex-end;
    gap: 6px;
  }
  .actions {
    flex-wrap: wrap;
  }
  button,
  input {
    padding: 4px 10px;
    border: 1px solid #7392aa;
    border-radius: 8px;
    font: inherit;
  }
  button {
    background: #ecf1f7;
    color: #233e55;
    white-space: nowrap;
    cursor: pointer;
  }
  button:hover,
  .selected {
    background: #233e55;
    color: #fff;
  }
  output:not(:empty) {
    position: fixed;
    inset: auto 16px 16px;
    padding: 12px 16px;
    border-radius: 8px;
    background: #fde9ea;
    color: #a8141c;
  }
</style>
<script type="module">
  const REFRESH_INTERVAL_MS = 2000;
  const main = document.querySelector('main');
  const errorOutput = document.querySelector('output');

  async function refreshSections() {
    const response = await fetch('/dev');
    const page = new DOMParser().parseFromString(
      await response.text(),
      'text/html',
    );
    [...page.querySelectorAll('section')].forEach((section, index) => {
      if (!section.isEqualNode(main.children[index])) {
        main.children[index].replaceWith(section);
      }
    });
  }

  async function submitAction(form) {
    const response = await fetch(form.getAttribute('action'), {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify({
        ...JSON.parse(form.dataset.body),
        ...Object.fromEntries(new FormData(form)),
      }),
    });
    errorOutput.value = response.ok ? '' : (await response.json()).message;
    await refreshSections();
  }

  main.addEventListener('submit', event => {
    event.preventDefault();
    submitAction(event.target).catch(error => {
      errorOutput.value = error.message;
    });
  });
  setInterval(refreshSections, REFRESH_INTERVAL_MS);
</script>
