import type { SmsSender } from '../../../apps/server/src/services/sms-sender.ts';
import type { Inbox } from './inbox.ts';
import { DomainError } from '@trade-service/domain';

/** 0491 579 455, which the fake refuses as a provider would a disconnected number. */
export const REFUSED_MOBILE = '+61491579455';

export function createFakeSmsSender(inbox: Inbox): SmsSender {
  return {
    send({ to, body, deliveryKey }) {
      if (inbox.isDown) return Promise.reject(new Error('The fake SMS provider is down'));
      if (to === REFUSED_MOBILE) return Promise.reject(new DomainError('recipient_refused', `The fake refuses ${to}`));
      inbox.messages.push({
        channel: 'sms',
        to,
        deliveryKey,
        from: '',
        replyTo: '',
        subject: '',
        text: body,
        html: '',
        attachments: [],
      });
      return Promise.resolve();
    },
  };
}
