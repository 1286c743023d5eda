/** While this cookie is set, the preview's host drops the browser's API connections. */
export const AIRPLANE_COOKIE = 'glimmerlaneAirplaneMode=on';

/** The path under which the preview's host proxies the API. */
export const API_PROXY_PATH = '/api';
