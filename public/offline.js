// The service worker: keeps a copy of the web app, so that it opens without a connection. It never touches the API.

const CACHE = 'app';
const PATIENCE_MS = 3000;
const APP_FILE = /^\/(_expo|assets)\//;

const filesNamedIn = (text) => [...text.matchAll(/"(\/(?:_expo|assets)\/[^"]+\.\w+)"/g)].map((match) => match[1]);

/** Rejects for anything but our own page, since a captive portal answers too. */
async function fetchPage(signal) {
  const page = await fetch('/', { cache: 'no-cache', signal });
  const html = await page.text();
  if (!html.includes('content="mining-daily-log"')) throw new Error('Not the app');
  // A copy, whose body the timeout can no longer cut off.
  return new Response(html, page);
}

const kept = (request) => caches.match(request, { ignoreVary: true });

async function download(cache, file) {
  if (await kept(file)) return;
  const reply = await fetch(file);
  if (!reply.ok || reply.headers.get('content-type')?.startsWith('text/html')) throw new Error(`Not ${file}`);
  await cache.put(file, reply);
}

/** Stores the page's scripts and what they name, and gives all those names, which change with the files' content. */
async function keepFilesOf(cache, html) {
  const scripts = filesNamedIn(html);
  await Promise.all(scripts.map((script) => download(cache, script)));
  const code = await Promise.all(scripts.map(async (script) => (await kept(script)).text()));
  const assets = [...new Set(code.flatMap(filesNamedIn))];
  await Promise.all(assets.map((asset) => download(cache, asset)));
  return [...scripts, ...assets];
}

async function dropAllBut(cache, files) {
  const wanted = new Set(['/', ...files].map((file) => new URL(file, self.location).href));
  for (const request of await cache.keys()) if (!wanted.has(request.url)) await cache.delete(request);
}

/** The page is stored last, so a stored page always has all its files. */
async function update(signal) {
  const [cache, page] = [await caches.open(CACHE), await fetchPage(signal)];
  const [html, keptHtml] = [await page.clone().text(), await (await kept('/'))?.text()];
  if (html === keptHtml) return cache.put('/', page);

  // The version before stays too: a page that was opened from it may still be loading. A broken one must not bar the new.
  const before = await keepFilesOf(cache, keptHtml ?? '').catch(() => []);
  const files = [...before, ...(await keepFilesOf(cache, html))];
  await cache.put('/', page);
  await dropAllBut(cache, files);
}

/** Always the stored page: the new one if it becomes whole in time, and the old one until then. */
async function openApp(event) {
  const updating = update(AbortSignal.timeout(PATIENCE_MS)).catch((error) => console.info('Not updated:', error));
  event.waitUntil(updating);
  await Promise.race([updating, new Promise((resolve) => setTimeout(resolve, PATIENCE_MS))]);
  return (await kept('/')) ?? fetch(event.request);
}

self.addEventListener('install', (event) => event.waitUntil(update().then(() => self.skipWaiting())));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && pathname === '/') event.respondWith(openApp(event));
  else if (APP_FILE.test(pathname)) event.respondWith(kept(request).then((file) => file ?? fetch(request)));
});
