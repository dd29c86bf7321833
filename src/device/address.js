import { getInitialURL } from 'expo-linking';

let spent = false;

/** The link that opened the app. */
export const openingLink = async () => (spent ? null : getInitialURL());

/** After a sign-out, the next person starts on their own first screen. */
export function forgetAddress() {
  spent = true;
}
