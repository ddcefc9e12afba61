// These ports differ from those of `npm run dev`, so that both can run at once.
export const PORTS = {api: 18000, preview: 18082, stores: 18100};

/** The real server, which also serves the built web version. */
export const API_URL = `http://localhost:${PORTS.api}`;
export const STORES_URL = `http://localhost:${PORTS.stores}`;

/** Set E2E_PREVIEW_URL or E2E_WEB_URL to test a running dev server instead of a build. */
export const PREVIEW_URL =
  process.env.E2E_PREVIEW_URL ?? `http://localhost:${PORTS.preview}`;
export const WEB_URL = process.env.E2E_WEB_URL ?? API_URL;
