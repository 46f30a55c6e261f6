import { SIGN_IN_CODE_LIFETIME_MIN } from '@callega/core/api';
import escapeHtml from 'escape-html';

import type { Member } from '../../platform/membership';
import type { Mail } from '../../services/Mailer';

interface MailContent {
  greeting: string;
  instruction: string;
  code: string;
}

const TITLE = 'Your sign-in code';
const VALIDITY = `Expires in ${SIGN_IN_CODE_LIFETIME_MIN} minutes`;
const FOOTER =
  "Didn't ask for this code? You can ignore this e-mail: nobody can sign in without it. " +
  'Callega will never ask you to share it.';

const COLORS = {
  background: '#F7F4ED',
  surface: '#FFFFFF',
  border: '#E7E3DA',
  text: '#15201B',
  textMuted: '#56615B',
  accent: '#0B6E52',
  hero: '#12201B',
  heroText: '#F7F4ED',
  heroAccent: '#93DDBB',
};
const BODY_FONT = "Inter,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const DISPLAY_FONT = `'Plus Jakarta Sans',${BODY_FONT}`;

/** Uses tables and inline styles, because many mail clients support nothing else. */
function renderHtml({ greeting, instruction, code }: MailContent): string {
  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="format-detection" content="telephone=no">
  <title>${TITLE}</title>
</head>
<body style="margin:0;background:${COLORS.background}">
  <table role="presentation" width="100%" cellspacing="0" style="background:${COLORS.background}">
    <tr><td align="center" style="padding:32px 16px">
      <table role="presentation" width="480" cellspacing="0" style="width:100%;max-width:480px">
        <tr><td style="padding:0 24px 16px;font:700 20px/28px ${DISPLAY_FONT};color:${COLORS.accent}">Callega</td></tr>
        <tr><td style="padding:24px;background:${COLORS.surface};border:1px solid ${COLORS.border};border-radius:22px;font:16px/24px ${BODY_FONT};color:${COLORS.text};word-break:break-word">
          <h1 style="margin:0 0 16px;font:700 28px/34px ${DISPLAY_FONT}">${TITLE}</h1>
          <p style="margin:0 0 8px">${escapeHtml(greeting)}</p>
          <p style="margin:0 0 24px">${escapeHtml(instruction)}</p>
          <table role="presentation" width="100%" cellspacing="0">
            <tr><td align="center" style="padding:24px 12px;background:${COLORS.hero};border-radius:14px">
              <p style="margin:0 0 8px;font:700 36px/44px ${DISPLAY_FONT};letter-spacing:8px;text-indent:8px;color:${COLORS.heroText}">${code}</p>
              <p style="margin:0;font:500 13px/18px ${BODY_FONT};color:${COLORS.heroAccent}">${VALIDITY}</p>
            </td></tr>
          </table>
        </td></tr>
        <tr><td style="padding:16px 24px 0;font:13px/20px ${BODY_FONT};color:${COLORS.textMuted}">${FOOTER}</td></tr>
      </table>
    </td></tr>
  </table>
</body>
</html>`;
}

export function createSignInMail({ user, organization }: Member, code: string): Mail {
  const greeting = `Hello ${user.displayName},`;
  const instruction = `Enter this code in the Callega app to sign in to ${organization.name}.`;
  return {
    to: user.email,
    subject: `${code} is your Callega sign-in code`,
    text: [greeting, instruction, code, VALIDITY, FOOTER].join('\n\n'),
    html: renderHtml({ greeting, instruction, code }),
  };
}
