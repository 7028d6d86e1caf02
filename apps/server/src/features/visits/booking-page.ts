import {
  errorWording,
  formatDate,
  formatDayAndTime,
  formatPhone,
  formatTimeRange,
  getLocalDate,
  getLocalTime,
  isBookingOpen,
  joinDetails,
  type ErrorCode,
} from '@trade-service/domain';
import { html } from 'ghtml';
import { icons } from '../../pages/icons.ts';
import { renderPage } from '../../pages/render-page.ts';
import { renderNotice, renderSellerHeader } from '../documents/document-page.ts';
import type { Cancellation } from './cancellation.ts';
import type { VisitView } from './visit-view.ts';

/** Why the client's answer was refused, and what they had typed. */
export interface BookingRefusal {
  code: ErrorCode;
  date: string;
  time: string;
}

interface BookingPageOptions {
  view: VisitView;
  path: string;
  now: string;
  refusal: BookingRefusal | null;
  /** Null unless the visit is skipped. */
  cancellation: Cancellation | null;
}

export function renderBookingPage(options: BookingPageOptions): string {
  const { view, path, now } = options;
  const { visit, title, seller, buyer, timezone } = view;
  const isOpen = isBookingOpen(visit, now);
  return renderPage(
    `Your booking with ${seller.name}`,
    html`
      <div class="narrow">
        !${renderSellerHeader(seller, path)}
        <main class="stack">
          <section class="card summary">
            <h1>Booking for ${buyer.name}</h1>
            <p class="day ${visit.state === 'skipped' ? 'void' : ''}">${formatDate(getLocalDate(visit.startAt, timezone), 'longDay')}</p>
            <p class="time">${formatTimeRange(visit, timezone)}</p>
            !${isOpen ? renderOpenActions(options) : renderClosedNotice(options)}
          </section>
          <section class="card"><h2>${title}</h2><p class="secondary-text">${buyer.address}</p></section>
        </main>
        <footer>${joinDetails(formatPhone(seller.phone), seller.email)}</footer>
      </div>
    `,
  );
}

function renderClosedNotice({ view: { visit, seller }, cancellation }: BookingPageOptions): string {
  const callText = `Call ${seller.name} on ${formatPhone(seller.phone)}`;
  if (cancellation) {
    const { noun, outlook } = cancellation;
    const message = outlook ? `${outlook} ${callText} with any questions.` : `${callText} to book another.`;
    return renderNotice('neutral', `This ${noun} was cancelled`, message);
  }
  if (visit.state === 'done')
    return renderNotice('success', 'This visit is complete', `Thanks for choosing ${seller.name}.`);
  return renderNotice(
    'neutral',
    visit.state === 'started' ? 'This visit is under way' : 'This time has passed',
    `${callText} with any questions.`,
  );
}

function renderOpenActions(options: BookingPageOptions): string {
  const { view, path, refusal } = options;
  const isAccepted = view.visit.bookingStatus === 'accepted';
  const acceptLabel = view.visit.requestedTime ? 'Keep this time instead' : 'Accept this time';
  const acceptForm = html`
    <form method="post" action="${path}">
      !${renderSeenTimes(view)}
      <button class="button ${view.visit.requestedTime ? 'secondary' : 'primary'}" name="answer" value="accept">!${icons.check} ${acceptLabel}</button>
    </form>
  `;
  return html`
    !${refusal?.code === 'booking_changed' ? renderNotice('warning', 'The time has changed', 'Please check the new time above before you answer.') : renderAnswerNotice(view)}
    !${isAccepted ? '' : acceptForm}
    <a class="button ${isAccepted ? 'primary' : 'secondary'}" href="${path}/booking.ics">!${icons.calendarPlus} Add to calendar</a>
    !${renderRescheduleForm(options)}
  `;
}

function renderAnswerNotice({ visit, seller, timezone }: VisitView): string {
  if (visit.bookingStatus === 'accepted')
    return renderNotice('success', "You're booked in", `${seller.name} will see you then.`);
  if (visit.requestedTime === null) return '';
  const message = `You asked for ${formatDayAndTime(visit.requestedTime, timezone)}. The time above stands until ${seller.name} confirms.`;
  return renderNotice('warning', 'Request sent', message);
}

function renderRescheduleForm({ view, path, now, refusal }: BookingPageOptions): string {
  const { visit, timezone } = view;
  const error = refusal && getFieldError(refusal.code);
  const { date, time } = refusal?.date ? refusal : { date: '', time: getLocalTime(visit.startAt, timezone) };
  return html`
    <details ${error ? 'open' : ''}>
      <summary class="button secondary">Request reschedule</summary>
      <form method="post" action="${path}">
        !${renderSeenTimes(view)}
        <div class="fields">
          <label>Preferred day<input type="date" name="date" required min="${getLocalDate(now, timezone)}" value="${date}" /></label>
          <label>Preferred time<input type="time" name="time" required value="${time}" /></label>
        </div>
        !${error && html`<p class="field-error" role="alert">${error}</p>`}
        <button class="button primary" name="answer" value="reschedule">Send request</button>
      </form>
    </details>
  `;
}

function getFieldError(code: ErrorCode): string | null {
  if (code === 'invalid_input') return 'Choose a day and a time.';
  return code === 'requested_time_past' ? errorWording[code] : null;
}

// The server compares these with the visit's, so that an old page cannot accept a time that has changed.
function renderSeenTimes({ visit }: VisitView): string {
  return html`<input type="hidden" name="startAt" value="${visit.startAt}" /><input type="hidden" name="endAt" value="${visit.endAt}" />`;
}
