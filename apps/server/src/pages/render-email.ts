import { getInitials } from '@trade-service/domain';
import { lightColors as colors } from '@trade-service/theme';
import { html } from 'ghtml';
import type { Email } from '../services/email-sender.ts';

export interface Detail {
  label: string;
  value: string;
}

export interface EmailContent {
  senderName: string;
  logo: Buffer | null;
  heading: string;
  paragraphs: string[];
  details: Detail[];
  action: { label: string; link: string } | null;
  footer: string;
}

const LOGO_CONTENT_ID = 'logo';

/** Renders the HTML and text parts of an email from the same content. */
export function renderEmail(content: EmailContent): Pick<Email, 'html' | 'text' | 'attachments'> {
  return {
    html: renderHtmlPart(content),
    text: renderTextPart(content),
    attachments: content.logo ? [{ filename: 'logo.png', content: content.logo, cid: LOGO_CONTENT_ID }] : [],
  };
}

function renderTextPart({ paragraphs, details, action, footer }: EmailContent): string {
  const detailLines = details.map(({ label, value }) => `${label}: ${value}`).join('\n');
  return [...paragraphs, detailLines, action && `${action.label}: ${action.link}`, footer].filter(Boolean).join('\n\n');
}

// Mail clients support tables and inline styles only.
function renderHtmlPart({ senderName, logo, heading, paragraphs, details, action, footer }: EmailContent): string {
  return html`<!doctype html>
    <html lang="en-AU">
      <head><meta charset="utf-8" /><meta name="viewport" content="width=device-width" /><title>${heading}</title></head>
      <body style="margin:0;padding:24px 16px;background:${colors.background};color:${colors.text};font:16px/1.45 -apple-system,'Segoe UI',Roboto,Arial,sans-serif">
        <div role="main">
          <table role="presentation" align="center" width="100%" style="max-width:520px;border-spacing:0;word-break:break-word">
            <tr><td style="padding:0 0 16px">!${renderSender(senderName, logo)}</td></tr>
            <tr>
              <td style="padding:28px 24px;border-radius:16px;background:${colors.surface}">
                <h1 style="margin:0 0 16px;font-size:22px;line-height:1.25">${heading}</h1>
                !${paragraphs.map((paragraph) => html`<p style="margin:0 0 12px">${paragraph}</p>`)}
                <table role="presentation" width="100%" style="margin-top:20px;border-spacing:0">!${details.map(renderDetailRow)}</table>
                !${action && renderButton(action)}
              </td>
            </tr>
            <tr><td style="padding-top:16px;color:${colors.textSecondary};font-size:13px;text-align:center;white-space:pre-line">${footer}</td></tr>
          </table>
        </div>
      </body>
    </html>`;
}

/** Matches the header of the public pages, with initials if there is no logo. */
function renderSender(senderName: string, logo: Buffer | null): string {
  const logoHtml = logo
    ? html`<img src="cid:${LOGO_CONTENT_ID}" alt="" height="48" style="display:block;max-width:120px;border-radius:12px;object-fit:contain" />`
    : html`<div aria-hidden="true" style="width:48px;border-radius:12px;background:${colors.brandSurface};color:${colors.accent};font-weight:700;line-height:48px;text-align:center">${getInitials(senderName)}</div>`;
  return html`<table role="presentation" style="border-spacing:0"><tr><td style="padding:0 12px 0 0">!${logoHtml}</td><td style="font-size:17px;font-weight:600;line-height:1.3">${senderName}</td></tr></table>`;
}

function renderDetailRow({ label, value }: Detail): string {
  const cellStyle = `padding:10px 0;border-top:1px solid ${colors.border}`;
  return html`<tr><td style="${cellStyle};padding-right:16px;vertical-align:top;color:${colors.textSecondary};word-break:normal">${label}</td><td align="right" style="${cellStyle};font-weight:600">${value}</td></tr>`;
}

function renderButton({ label, link }: { label: string; link: string }): string {
  return html`<a href="${link}" style="display:block;margin-top:16px;padding:15px;border-radius:14px;background:${colors.primary};color:${colors.onPrimary};font-weight:600;text-align:center;text-decoration:none">${label}</a>`;
}
