const BASE_PORT = Number(process.env.E2E_BASE_PORT ?? 8300);

export const PREVIEW_PORT = BASE_PORT;
export const API_PORT = BASE_PORT + 1;
export const REDIS_PORT = BASE_PORT + 2;

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
