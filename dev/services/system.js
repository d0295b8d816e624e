// Stand-ins for the screens that belong to the phone's operating system.
function showSystemDialog(title, content) {
  const dialog = document.getElementById('system-dialog');
  dialog.querySelector('h2').textContent = title;
  dialog.querySelector('p').replaceChildren(content);
  dialog.showModal();
}

export const permissions = {
  requestCamera: async () =>
    document.getElementById('camera-denied').checked ? 'denied' : 'granted',
  openSettings: async () =>
    showSystemDialog(
      'Settings',
      'A phone opens its settings for Dawnstall. In the preview, use the panel beside the phone.',
    ),
};

export const sharing = {
  shareText: async ({ message }) => showSystemDialog('Share sheet', message),
  shareImage: async ({ title, dataUri }) =>
    showSystemDialog(
      'Share sheet',
      Object.assign(new Image(), { src: dataUri, alt: title }),
    ),
};
