import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

const EXPORT_DIRECTORY = path.resolve(__dirname, '../../../dev/dist');

const CONTENT_TYPES: Record<string, string> = {
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.png': 'image/png',
  '.ttf': 'font/ttf',
  '.wasm': 'application/wasm',
};

export interface PreviewServer {
  url: string;
  close(): Promise<void>;
}

function resolveFilePath(requestUrl: string): string {
  const { pathname } = new URL(requestUrl, 'http://127.0.0.1');
  const urlPath = pathname === '/' ? '/index.html' : decodeURIComponent(pathname);
  // Normalizing an absolute path removes every "..", which keeps the result inside the directory.
  return path.join(EXPORT_DIRECTORY, path.normalize(urlPath));
}

/** Serves the exported preview on a free loopback port. */
export async function startPreviewServer(): Promise<PreviewServer> {
  if (!existsSync(path.join(EXPORT_DIRECTORY, 'index.html'))) {
    throw new Error(`${EXPORT_DIRECTORY} has no index.html; run "npm run export:preview"`);
  }

  const server = createServer(async (request, response) => {
    // Chromium requests an icon and logs a console error for a 404.
    if (request.url === '/favicon.ico') return response.writeHead(204).end();
    try {
      const filePath = resolveFilePath(request.url ?? '/');
      const content = await readFile(filePath);
      const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
      response.writeHead(200, { 'Content-Type': contentType }).end(content);
    } catch {
      response.writeHead(404).end();
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
