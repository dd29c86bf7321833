/** Gives the props that make a text box select its text when it takes focus. */
export const useSelectOnFocus = (selectTextOnFocus) => ({ selectTextOnFocus });
