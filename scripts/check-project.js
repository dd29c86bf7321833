import { existsSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { applicationDefault } from 'firebase-admin/app';
import { checkProject } from './check/index.js';
import { projectFrom } from './check/project.js';
import { explain } from './check/requests.js';

const loadSettings = (file) => existsSync(file) && process.loadEnvFile(file);

try {
  const { values } = parseArgs({ options: { mail: { type: 'string' }, only: { type: 'string' } } });
  loadSettings('.env');
  loadSettings(`functions/.env.${process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID}`);
  const project = {
    ...projectFrom(process.env),
    operatorToken: async () => (await applicationDefault().getAccessToken()).access_token,
  };
  const options = { mailTo: values.mail, only: values.only?.split(','), print: console.log };
  process.exitCode = (await checkProject(project, options)) ? 0 : 1;
} catch (error) {
  console.error(explain(error));
  process.exitCode = 1;
}
