import { getLocales } from 'expo-localization';

/** A locale with the keypad's decimal mark. A phone's number format is a setting apart from its language. */
export const deviceLocale = () => (getLocales()[0].decimalSeparator === ',' ? 'de-DE' : 'en-GB');
