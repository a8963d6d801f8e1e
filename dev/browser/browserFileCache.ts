import type { FileCache } from '@/lib/services';

const CACHE_NAME = 'account';

export const browserFileCache: FileCache = {
  async findFile(name) {
    const response = await caches.match(`/${name}`, { cacheName: CACHE_NAME });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },

  async writeFile(name, content) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${name}`, new Response(content));
    return URL.createObjectURL(new Blob([content]));
  },

  async deleteFile(name) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${name}`);
  },

  async deleteAllFiles() {
    await caches.delete(CACHE_NAME);
  },
};
