import { hash } from 'node:crypto';
import type { Response } from 'express';
import { SIGN_IN_RETURN_URL } from '../../../core/appLinks';

// The pages are constant and echo no part of a request.
const PAGES = {
  openApp: {
    status: 200,
    title: 'Continue in the Soldbell app',
    message:
      'Soldbell connects from your phone. Open the app and tap “Connect seller account”. To renew a connection, open Settings and tap “Sign in again”.',
  },
  expired: {
    status: 400,
    title: 'This sign-in has ended',
    message:
      'A sign-in works once, for 15 minutes, in the browser where it began, and needs cookies. Open Soldbell and start it again.',
  },
  invalid: {
    status: 400,
    title: 'This link is not valid',
    message: 'Nothing was connected. Open Soldbell and start the sign-in from there.',
  },
  notFound: {
    status: 404,
    title: 'There is no page here',
    message: 'To connect a seller account, open Soldbell on your phone.',
  },
  throttled: {
    status: 429,
    title: 'Too many sign-ins from this network',
    message: 'Wait a minute, then open Soldbell and try again.',
  },
  failed: {
    status: 500,
    title: 'Something went wrong on our side',
    message: 'Nothing was connected. Open Soldbell and try again in a few minutes.',
  },
};

export type PageName = keyof typeof PAGES;

const STYLES = `
:root { color-scheme: light dark; --page: #F4F6FB; --card: #FFFFFF; --border: #E2E8F0; --text: #0F172A; --muted: #475569; --fill: #1D4ED8; }
@media (prefers-color-scheme: dark) {
  :root { --page: #0B1220; --card: #151E30; --border: #273349; --text: #F1F5F9; --muted: #A7B4C8; --fill: #2563EB; }
}
body { display: grid; place-items: center; box-sizing: border-box; min-height: 100vh; margin: 0; padding: 16px; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
main { max-width: 400px; overflow: hidden; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
header { padding: 16px 24px; background: #1E3A8A; color: #FFFFFF; font-size: 20px; font-weight: 900; }
h1 { margin: 24px 24px 8px; font-size: 20px; line-height: 1.3; }
p { margin: 0 24px; color: var(--muted); }
a { display: block; margin: 24px; padding: 12px; border-radius: 14px; background: var(--fill); color: #FFFFFF; font-weight: 800; text-align: center; text-decoration: none; }`;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  'img-src data:',
  `style-src 'sha256-${hash('sha256', STYLES, 'base64')}'`,
  "frame-ancestors 'none'",
].join('; ');

export function sendPage(response: Response, pageName: PageName): void {
  const { status, title, message } = PAGES[pageName];
  response.status(status).set('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  response.type('html').send(`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<link rel="icon" href="data:,">
<title>${title}</title>
<style>${STYLES}</style>
</head>
<body>
<main>
<header>Soldbell</header>
<h1>${title}</h1>
<p>${message}</p>
<a href="${SIGN_IN_RETURN_URL}">Open Soldbell</a>
</main>
</body>
</html>`);
}
