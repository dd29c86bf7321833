import { fireEvent, screen, userEvent } from '@testing-library/react-native';

const looseStrings = (node) =>
  typeof node === 'string' ? [node] : ((node.type !== 'Text' && node.children) || []).flatMap(looseStrings);

export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  // A browser shows a string that is outside a Text, but a phone fails on it.
  expect([screen.toJSON()].flat().flatMap(looseStrings)).toEqual([]);
  await userEvent.press(control);
}

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

export async function logExpenseWithPhoto() {
  await press('Add expense');
  await type('Amount', '86.40');
  await press('Fuel', 'radio');
  await press('Add receipt photo');
  await press('Take a photo', 'radio');
  await screen.findByRole('button', { name: 'View Receipt' });
  await press('Save expense');
}
