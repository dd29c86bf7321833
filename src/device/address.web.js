/** The link that opened the app. */
export const openingLink = async () => location.href;

/** After a sign-out, the next person starts on their own first screen. */
export function forgetAddress() {
  history.replaceState(null, '', '/');
}
