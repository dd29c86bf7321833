import { appConfig } from '../app.config.js';

export default appConfig('../assets');
