import { File } from 'expo-file-system';

export const bytesAt = (uri) => new File(uri).bytes();
