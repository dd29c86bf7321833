import { getReactNativePersistence } from 'firebase/auth';
import { openStorage } from '@/src/device/storage';

export const authPersistence = () => getReactNativePersistence(openStorage('middlewatch-auth'));
