import pLimit from 'p-limit';

const exclusive = pLimit(1);

/** A phone runs one copy of the app, which therefore always leads and has nobody to tell. */
export const openTabs = () => ({ exclusive, claimLead: async () => true, post() {}, close() {} });
