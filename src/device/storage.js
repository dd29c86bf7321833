// SQLite on a phone and IndexedDB on the web. The package's default export would be the 5 MB localStorage.
export { createAsyncStorage as openStorage } from '@react-native-async-storage/async-storage';
