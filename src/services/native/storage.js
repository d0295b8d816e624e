import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** The app uses `getItem`, `getMany`, `getAllKeys`, `setItem` and `removeItem`. */
export const storage = createAsyncStorage('dawnstall');
