/** `E2E_TARGET=dev` runs the tests against a running `npm run dev` instead of their own servers. */
export const isDevelopmentTarget = process.env.E2E_TARGET === 'dev';

export const API_PORT = isDevelopmentTarget ? 8000 : 8100;
export const PREVIEW_PORT = isDevelopmentTarget ? 8082 : 8182;
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
