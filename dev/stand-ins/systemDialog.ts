import './systemDialog.css';

interface DialogButton<Value> {
  label: string;
  value: Value;
  variant?: 'preferred' | 'destructive';
}

interface SystemDialogOptions<Value> {
  layout: 'alert' | 'sheet';
  title: string;
  message: string;
  buttons: DialogButton<Value>[];
}

/** Resolves to the pressed button's value, or to null when Escape closes the dialog. */
export function showSystemDialog<const Value>({
  layout,
  title,
  message,
  buttons,
}: SystemDialogOptions<Value>): Promise<Value | null> {
  const dialog = document.body.appendChild(document.createElement('dialog'));
  dialog.className = `system-dialog ${layout}`;
  dialog.role = layout === 'alert' ? 'alertdialog' : 'dialog';
  dialog.ariaLabel = title;
  dialog.appendChild(document.createElement('h2')).textContent = title;
  dialog.appendChild(document.createElement('p')).textContent = message;
  const buttonGroup = dialog.appendChild(document.createElement('div'));

  let result: Value | null = null;
  for (const { label, value, variant } of buttons) {
    const button = buttonGroup.appendChild(document.createElement('button'));
    button.textContent = label;
    button.className = variant ?? '';
    button.addEventListener('click', () => {
      result = value;
      dialog.close();
    });
  }

  dialog.showModal();
  dialog.focus();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(result);
    });
  });
}
