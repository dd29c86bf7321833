import { setGlobalOptions } from 'firebase-functions/options';
import { FUNCTIONS_REGION } from '../settings.js';

setGlobalOptions({ region: FUNCTIONS_REGION });
