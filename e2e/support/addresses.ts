// By default Playwright starts its own servers. The variables point it at running ones.

export const API_URL = process.env.E2E_API_URL ?? 'http://localhost:8090';
export const PREVIEW_URL = process.env.E2E_PREVIEW_URL ?? 'http://localhost:8092';
/** The development server's output, where it prints each sign-in mail. */
export const SERVER_LOG_PATH = process.env.E2E_SERVER_LOG ?? 'e2e/server.log';
