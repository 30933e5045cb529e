/** Creates a button that closes its dialog after `onPress`. */
export function createDialogButton(label: string, onPress?: () => void): HTMLButtonElement {
  const button = Object.assign(document.createElement('button'), { textContent: label });
  button.onclick = () => {
    onPress?.();
    button.closest('dialog')?.close();
  };
  return button;
}

/** Shows `children` in place of a system dialog, and resolves when it closes. */
export function showDialog(label: string, children: (Node | string)[]): Promise<void> {
  return new Promise((resolve) => {
    const dialog = Object.assign(document.createElement('dialog'), { ariaLabel: label });
    dialog.style.cssText = 'display: grid; gap: 16px; border-radius: 16px; font: 15px system-ui';
    dialog.append(...children);
    dialog.onclose = () => {
      dialog.remove();
      resolve();
    };
    document.body.append(dialog);
    dialog.showModal();
  });
}
