import { fireEvent, screen, userEvent } from '@testing-library/react-native';

export const press = async (name, role = 'button') =>
  userEvent.press(await screen.findByRole(role, { name }));

export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
