/** Stands between sign-in and the screens. */
export const AccountGate = ({ children }) => children;
