import { Alert } from 'react-native';

import { dialogs } from '../dialogs';

const alert = jest.spyOn(Alert, 'alert').mockImplementation();

function openDialog() {
  const result = dialogs.confirm({
    title: 'Delete rating?',
    message: 'You lose its 10 points.',
    confirmLabel: 'Delete',
    cancelLabel: 'Cancel',
    isDestructive: true,
  });
  const [, , buttons, options] = alert.mock.lastCall ?? [];
  return {
    result,
    pressButton: (label: string) => buttons?.find((button) => button.text === label)?.onPress?.(),
    dismissDialog: () => options?.onDismiss?.(),
  };
}

test.each([
  { label: 'Delete', expected: true },
  { label: 'Cancel', expected: false },
])('resolves to $expected when $label is pressed', async ({ label, expected }) => {
  const { result, pressButton } = openDialog();

  pressButton(label);

  expect(await result).toBe(expected);
});

test('resolves to false when the dialog is dismissed', async () => {
  const { result, dismissDialog } = openDialog();

  dismissDialog();

  expect(await result).toBe(false);
});
