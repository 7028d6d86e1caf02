import { html } from 'ghtml';
import { getHashSource } from './hash-source.ts';
import type { Detail } from './render-email.ts';

// The buttons stay hidden without JavaScript or a clipboard. A tap on a value then selects all of it.
const copyScript = `
for (const button of navigator.clipboard ? document.querySelectorAll('[data-copy]') : []) {
  button.hidden = false;
  button.addEventListener('click', async () => {
    await navigator.clipboard.writeText(button.dataset.copy);
    const showText = (text) => {
      button.textContent = text;
      button.ariaLabel = button.ariaLabel.replace(/^\\w+/, text);
    };
    showText('Copied');
    setTimeout(() => showText('Copy'), 2000);
  });
}`;

/** What a page's content security policy must allow in `scriptSrc` to show `renderCopyableDetails`. */
export const copyScriptSource = getHashSource(copyScript);

export function renderCopyableDetails(details: Detail[]): string {
  const rows = details.map(
    ({ label, value }) =>
      html`<div><dt>${label}</dt><dd><span>${value}</span><button type="button" data-copy="${value}" aria-label="Copy ${label}" aria-live="polite" hidden>Copy</button></dd></div>`,
  );
  return html`<dl class="copyable">!${rows}</dl><script>!${copyScript}</script>`;
}
