import { DEFAULT_REGION } from '../domain/region.js';

export const PROJECT_ID = 'demo-middlewatch';
export const LOOPBACK = '127.0.0.1';
export const WORK_ACCOUNT_CLIENT_ID = 'middlewatch-local';

export const PORTS = {
  app: 8081,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  bucket: 9410,
  issuer: 9420,
  weather: 9430,
  smtp: 9440,
  mailLog: 9441,
};

/** What the Firebase CLI opens for its own use. */
export const CLI_PORTS = { hub: 4400, logging: 4500, websocket: 9150, eventarc: 9299, tasks: 9499 };

export const addressOf = (service, host = LOOPBACK) => `http://${host}:${PORTS[service]}`;

export const functionsUrl = (host) => `${addressOf('functions', host)}/${PROJECT_ID}/${DEFAULT_REGION}`;

export const functionUrl = (name) => `${functionsUrl()}/${name}`;
