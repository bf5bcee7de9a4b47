import { Hono } from 'hono';
import { html, raw } from 'hono/html';

import type { ReceivedMessage } from './receivedMessage';

/** The `html` tag escapes every interpolated string. */
type Html = ReturnType<typeof html>;

const REFRESH_INTERVAL_SECONDS = 5;

const STYLES = `
  :root { color-scheme: light dark; font: 15px/1.5 system-ui, sans-serif; }
  body {
    max-width: 600px; margin: 0 auto; padding: 32px 16px; overflow-wrap: anywhere;
    background: light-dark(#f5f8fc, #0d1b2a); color: light-dark(#1a2b3c, #e8eef4);
  }
  h1 { margin: 0; font-size: 28px; color: light-dark(#1b4f8a, #8fc1f5); }
  h2 { margin: 0; font-size: 17px; }
  p { margin: 4px 0 0; color: light-dark(#5a6b7d, #a8b8c8); }
  article {
    margin-top: 16px; padding: 20px; border-radius: 14px;
    background: light-dark(#ffffff, #1b2838); border: 1px solid light-dark(#e0eaf4, #2a3f55);
  }
  pre {
    margin: 16px 0 0; padding: 16px; border-radius: 10px; font: inherit; white-space: pre-wrap;
    background: light-dark(#e8f4fc, #1e3045);
  }
`;

const EMPTY_STATE = html`<article>
  <h2>No email yet</h2>
  <p>In the preview, open Settings, turn on the weekly digest and choose Send a test.</p>
</article>`;

function renderMessage({ subject, from, recipients, receivedAt, body }: ReceivedMessage): Html {
  return html`<article>
    <h2>${subject}</h2>
    <p>From ${from}</p>
    <p>To ${recipients.join(', ')} · ${new Date(receivedAt).toLocaleString()}</p>
    <pre>${body}</pre>
  </article>`;
}

function renderPage(messages: readonly ReceivedMessage[]): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta http-equiv="refresh" content="${REFRESH_INTERVAL_SECONDS}" />
        <link rel="icon" href="data:," />
        <title>Local inbox (${messages.length})</title>
        <style>
          ${raw(STYLES)}
        </style>
      </head>
      <body>
        <main>
          <h1>Local inbox</h1>
          <p>Email from the Tideover preview, newest first. Nothing leaves this computer.</p>
          ${messages.length === 0 ? EMPTY_STATE : messages.toReversed().map(renderMessage)}
        </main>
      </body>
    </html>`;
}

export function createInboxApp(messages: readonly ReceivedMessage[]): Hono {
  return new Hono()
    .get('/', (context) => context.html(renderPage(messages)))
    .get('/messages', (context) => context.json(messages));
}
