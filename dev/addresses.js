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

export const addressOf = (service, host = LOOPBACK) => `http://${host}:${PORTS[service]}`;

export const functionsUrl = (host) => `${addressOf('functions', host)}/${PROJECT_ID}/us-central1`;

export const functionUrl = (name) => `${functionsUrl()}/${name}`;
