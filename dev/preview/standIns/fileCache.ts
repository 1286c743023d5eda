/** The phone's files live in this cache, and a service worker serves them under this path. */
export const FILE_CACHE_NAME = 'phone-files';
export const FILE_PATH_PREFIX = '/phone-files/';
