/** Opens the browser's file chooser. Resolves to the chosen files, or to `[]` when it is cancelled. */
export function chooseFiles(attributes) {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      ...attributes,
      onchange: () => resolve([...input.files]),
      oncancel: () => resolve([]),
    });
    input.click();
  });
}
