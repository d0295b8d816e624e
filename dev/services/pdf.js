// Opens the document in a new tab, where the browser's print dialog can save it as a PDF.
function openDocument({ html }) {
  return window.open(
    URL.createObjectURL(new Blob([html], { type: 'text/html' })),
  );
}

export const pdf = {
  async shareDocument(document) {
    openDocument(document);
  },
  async printDocument(document) {
    const tab = openDocument(document);
    tab.addEventListener('load', () => tab.print());
  },
};
