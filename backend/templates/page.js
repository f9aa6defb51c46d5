/** The branded frame of emails and web pages. Styles are inline for email clients. `content` must be trusted HTML. */
export function renderPage({ title, content }) {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="color-scheme" content="dark">
    <title>${title}</title>
  </head>
  <body style="margin:0;padding:48px 16px;background:#0B0E1E;font-family:system-ui,Arial,sans-serif">
    <div style="max-width:380px;margin:0 auto;padding:32px 24px;border-radius:22px;background:#151D36;color:#B8C5D9;font-size:15px;line-height:1.5;text-align:center">
      <p style="margin:0;color:#A794FF;font-size:20px;font-weight:700">Tablemoot</p>
      <h1 style="margin:16px 0;color:#FFFFFF;font-size:24px;line-height:1.25">${title}</h1>
      ${content}
    </div>
  </body>
</html>`;
}
