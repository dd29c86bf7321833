import { ensureBackend } from '../../dev/backend/index.js';

export default () => ensureBackend();
