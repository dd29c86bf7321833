/** Asks for no permission and raises nothing, which leaves the app to show each push as a toast. */
export const toastNotifier = { register: async () => {}, raise: async () => false, onOpen: () => () => {} };
