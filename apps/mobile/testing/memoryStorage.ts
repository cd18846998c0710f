/** AsyncStorage over a Map that a test can read and damage. */
export const memoryStorage = (disk = new Map()) => ({
  getItem: async (key) => disk.get(key) ?? null,
  setItem: async (key, value) => void disk.set(key, value),
  removeItem: async (key) => void disk.delete(key),
  getAllKeys: async () => [...disk.keys()],
  multiGet: async (keys) => keys.map((key) => [key, disk.get(key) ?? null]),
  multiSet: async (pairs) => pairs.forEach(([key, value]) => disk.set(key, value)),
  multiRemove: async (keys) => keys.forEach((key) => disk.delete(key)),
});
