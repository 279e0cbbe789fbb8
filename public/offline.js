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

/** The page is stored last, so a stored page always has all its files. Their names change with their content. */
async function keep(page) {
  const cache = await caches.open(CACHE);
  const html = await page.clone().text();
  if (html === (await (await cache.match('/'))?.text())) return;

  const scripts = filesNamedIn(html);
  await cache.addAll(scripts);
  const code = await Promise.all(scripts.map(async (script) => (await cache.match(script)).text()));
  const assets = [...new Set(code.flatMap(filesNamedIn))].filter((file) => !scripts.includes(file));
  await cache.addAll(assets);
  await cache.put('/', page);

  const current = new Set(['/', ...scripts, ...assets].map((file) => new URL(file, self.location).href));
  for (const request of await cache.keys()) if (!current.has(request.url)) await cache.delete(request);
}

const kept = (request) => caches.match(request, { ignoreVary: true });

async function openApp(event) {
  try {
    const page = await fetchPage(AbortSignal.timeout(PATIENCE_MS));
    event.waitUntil(keep(page.clone()));
    return page;
  } catch {
    return (await kept('/')) ?? fetch(event.request);
  }
}

self.addEventListener('install', (event) => event.waitUntil(fetchPage().then(keep)));
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  const { pathname } = new URL(request.url);
  if (request.mode === 'navigate' && pathname === '/') event.respondWith(openApp(event));
  else if (APP_FILE.test(pathname)) event.respondWith(kept(request).then((file) => file ?? fetch(request)));
});
