import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@tablemoot/schemas/auth';
import { renderPage } from './page.js';

const EXPLANATION = `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this email.`;

export function renderSignInEmail({ code }) {
  return {
    subject: `${code} is your Tablemoot code`,
    text: `Your Tablemoot sign-in code is ${code}.\n\n${EXPLANATION}`,
    html: renderPage({
      title: 'Your sign-in code',
      content: `
        <p style="margin:0 0 16px;padding:16px;border-radius:14px;background:#0B0E1E;color:#FBBF24;font-size:36px;font-weight:700;letter-spacing:8px">${code}</p>
        <p style="margin:0">${EXPLANATION}</p>`,
    }),
  };
}
