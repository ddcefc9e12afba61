import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';

// The service worker keeps the client itself, so that a reload without a network shows the
// cached results. It never answers for the API. A new release is fetched in the background and
// shown from the following page load.
const offlineShell = VitePWA({
  injectRegister: 'script-defer',
  manifest: false,
  registerType: 'autoUpdate',
  workbox: {
    clientsClaim: true,
    skipWaiting: true,
    globPatterns: ['**/*.{html,js,css,svg,png}', '**/inter-latin-wght-*.woff2'],
    navigateFallbackAllowlist: [
      /^\/(pick|analyze|profiles|history|settings|c\/[0-9a-f-]+)?(\?|$)/i,
    ],
  },
});

export default defineConfig({
  plugins: [react(), offlineShell],
  // The content security policy refuses fonts inlined as data: URLs.
  build: {assetsInlineLimit: 0},
});
