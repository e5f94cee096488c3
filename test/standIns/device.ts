export function createMemoryStorage(initialItems = {}) {
  const items = new Map<string, string>(Object.entries(initialItems))
  return {
    items,
    getAllKeys: async () => [...items.keys()],
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key)
  }
}

export function createMemoryFiles() {
  const photos = new Map<string, ArrayBuffer>()
  return {
    photos,
    async readLocalPhoto(id) {
      if (!photos.has(id)) throw new Error(`no local photo with id ${id}`)
      return photos.get(id)
    },
    deleteLocalPhoto: async (id) => void photos.delete(id),
    deleteAllFiles: async () => photos.clear()
  }
}

export function createMemoryTokenStore() {
  let storedToken
  return {
    transport: 'body',
    read: async () => storedToken,
    async write(refreshToken) {
      storedToken = refreshToken
    }
  }
}
