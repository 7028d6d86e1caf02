import type { Feedback } from '@trade-service/mobile/src/services/services.ts';

const TOAST_DURATION_MS = 3000;

export const browserFeedback: Feedback = {
  showToast(message, kind) {
    document.querySelector('.preview-toast')?.remove();
    const toast = createElement('div', {
      className: `preview-toast ${kind}`,
      role: 'status',
      popover: 'manual',
      textContent: message,
    });
    document.body.append(toast);
    toast.showPopover();
    setTimeout(() => toast.remove(), TOAST_DURATION_MS);
  },

  confirm: ({ title, message, confirmLabel, cancelLabel, isDestructive }) =>
    new Promise((resolve) => {
      const dialog = createElement('dialog', { className: 'preview-dialog', role: 'alertdialog', ariaLabel: title });
      dialog.append(
        createElement('h2', { textContent: title }),
        createElement('p', { textContent: message }),
        createElement('button', { textContent: cancelLabel, onclick: () => dialog.close() }),
        createElement('button', {
          textContent: confirmLabel,
          className: isDestructive ? 'destructive' : '',
          onclick: () => dialog.close('confirmed'),
        }),
      );
      dialog.addEventListener('close', () => {
        dialog.remove();
        resolve(dialog.returnValue === 'confirmed');
      });
      document.body.append(dialog);
      dialog.showModal();
    }),

  playSuccessHaptic: () => undefined,
  playSelectionHaptic: () => undefined,
};

function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  properties: Partial<HTMLElementTagNameMap[Tag]>,
): HTMLElementTagNameMap[Tag] {
  return Object.assign(document.createElement(tag), properties);
}
