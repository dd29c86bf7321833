// A browser runs nothing of a page that is closed.

export const whileClosed = () => {};
export const noteWaitingWork = async () => {};
