import { plainText } from './typed.js';

export const normaliseUsername = (text) => plainText(text).replace(/\s+/g, '').toLowerCase();

export const normaliseFleetCode = (text) =>
  plainText(text)
    .replace(/[\s-]+/g, '')
    .toUpperCase();

/** Auth knows only e-mail addresses, so each username stands for one that cannot receive mail. */
export const signInAddress = (username, orgId) => `${normaliseUsername(username)}@${orgId}.local`;
