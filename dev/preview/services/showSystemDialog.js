/** Stands in for a screen of the operating system. Resolves when it closes. */
export function showSystemDialog(title, message) {
  const dialog = document.createElement('dialog');
  dialog.ariaLabel = title;
  dialog.innerHTML =
    '<strong></strong><p></p><form method="dialog"><button>Done</button></form>';
  dialog.querySelector('strong').textContent = title;
  dialog.querySelector('p').textContent = message;
  document.body.append(dialog);
  dialog.showModal();

  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve();
    });
  });
}
