import { renderPage } from './page.js';

/** Holds no entity data, because the page is public and chat apps fetch it for previews. */
export function renderLinkPage({ deepLink }) {
  return renderPage({
    title: 'There’s a seat for you at the table',
    content: `
      <a href="${deepLink}" style="display:block;margin:24px 0 16px;padding:16px;border-radius:14px;background:#6B4EF0;color:#FFFFFF;font-weight:700;text-decoration:none">Open in Tablemoot</a>
      <p style="margin:0">New here? Install Tablemoot on your phone, then open this link again.</p>`,
  });
}
