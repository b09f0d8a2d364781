// AsyncStorage on the web is localStorage, which would leave figures on a shared computer.
export const storage = {
  getAllKeys: async () => Object.keys(sessionStorage),
  getItem: async (key) => sessionStorage.getItem(key),
  setItem: async (key, value) => sessionStorage.setItem(key, value),
  removeItem: async (key) => sessionStorage.removeItem(key),
};
