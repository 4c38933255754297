import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * AsyncStorage that never writes a key whose read failed. redux-persist would otherwise replace
 * the stored drafts with the initial state.
 */
export class GuardedStorage {
  private readonly unreadableKeys = new Set<string>();

  hasReadFailure(): boolean {
    return this.unreadableKeys.size > 0;
  }

  async getItem(key: string): Promise<string | null> {
    try {
      return await AsyncStorage.getItem(key);
    } catch (error) {
      this.unreadableKeys.add(key);
      throw error;
    }
  }

  async setItem(key: string, value: string): Promise<void> {
    if (!this.unreadableKeys.has(key)) {
      await AsyncStorage.setItem(key, value);
    }
  }

  removeItem(key: string): Promise<void> {
    return AsyncStorage.removeItem(key);
  }
}
