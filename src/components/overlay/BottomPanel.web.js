import { createContext } from 'react';
import { Dialog } from './Dialog';

export { TextInput as PanelTextInput } from 'react-native';
export const InBottomPanel = createContext(false);

// A browser moves the page clear of its own keyboard, so it is spared the gesture libraries' weight.
export const BottomPanel = (props) => <Dialog docked {...props} />;
