/** The web app's Content-Security-Policy: only its own code runs, and it talks only to this server. */
export const WEB_APP_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  // React Native for Web, the fonts and the printed report write their styles into the page.
  "style-src 'unsafe-inline'",
  // Stored media has blob: addresses, and a printed report holds its photos as data.
  "img-src 'self' blob: data:",
  'media-src blob:',
  "connect-src 'self' blob:",
  "font-src 'self'",
  "manifest-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');
