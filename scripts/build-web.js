import { exportWeb } from './web.js';

// Metro caches EXPO_PUBLIC_ values, so a release always starts from a clear cache.
console.log(`The web build is in ${await exportWeb({ clear: true })}`);
