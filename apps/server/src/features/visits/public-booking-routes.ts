import {
  acceptBooking,
  dateSchema,
  DomainError,
  instantSchema,
  requestReschedule,
  toInstant,
  type MutationContext,
} from '@trade-service/domain';
import ical, { ICalEventStatus } from 'ical-generator';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { sendPage, tokenParamsSchema } from '../../pages/configure-public-pages.ts';
import { writeBusiness } from '../../sync/write-business.ts';
import { renderBookingPage, type BookingRefusal } from './booking-page.ts';
import { loadCancellation } from './cancellation.ts';
import { registerLogoRoute } from './logo-route.ts';
import { BOOKING_PATH } from './send-booking.ts';
import { loadVisitView, type VisitKey, type VisitView } from './visit-view.ts';

const answerFormSchema = z.object({
  answer: z.enum(['accept', 'reschedule']),
  startAt: instantSchema,
  endAt: instantSchema,
  // Checked in the handler, so that a mistake is shown beside the fields with what was typed.
  date: z.string().max(20).default(''),
  time: z.string().max(20).default(''),
});
type AnswerForm = z.infer<typeof answerFormSchema>;

const preferredTimeSchema = z.object({ date: dateSchema, time: z.iso.time({ precision: -1 }) });

export function registerPublicBookingRoutes(app: App, dependencies: Dependencies): void {
  const route = `${BOOKING_PATH}/:token`;
  const params = tokenParamsSchema;

  async function renderPage(token: string, key: VisitKey, refusal: BookingRefusal | null): Promise<string> {
    const view = await loadVisitView(dependencies, key);
    const cancellation = view.visit.state === 'skipped' ? await loadCancellation(dependencies, key, view) : null;
    const path = `${BOOKING_PATH}/${token}`;
    return renderBookingPage({ view, path, now: dependencies.clock.now(), refusal, cancellation });
  }

  app.get(route, { schema: { params } }, async ({ params: { token } }, reply) =>
    sendPage(reply, await renderPage(token, await findVisitByToken(dependencies, token), null)),
  );

  app.post(route, { schema: { params, body: answerFormSchema } }, async ({ params: { token }, body }, reply) => {
    const key = await findVisitByToken(dependencies, token);
    try {
      await writeBusiness(dependencies, key.businessId, (context) => answerBooking(context, key.visitId, body));
    } catch (error) {
      if (!(error instanceof DomainError)) throw error;
      return sendPage(
        reply.status(409),
        await renderPage(token, key, { code: error.code, date: body.date, time: body.time }),
      );
    }
    return reply.redirect(`${BOOKING_PATH}/${token}`, 303);
  });

  app.get(`${route}/booking.ics`, { schema: { params } }, async ({ params: { token } }, reply) => {
    const view = await loadVisitView(dependencies, await findVisitByToken(dependencies, token));
    const link = `${dependencies.publicUrl}${BOOKING_PATH}/${token}`;
    return reply.type('text/calendar; charset=utf-8').send(renderCalendar(view, link));
  });

  registerLogoRoute(app, dependencies, { route, findVisit: (token) => findVisitByToken(dependencies, token) });
}

function answerBooking(
  context: MutationContext,
  visitId: string,
  { answer, startAt, endAt, ...fields }: AnswerForm,
): Promise<void> {
  if (answer === 'accept') return acceptBooking(context, { visitId, startAt, endAt });
  const { data: preferred, error } = preferredTimeSchema.safeParse(fields);
  if (error) throw new DomainError('invalid_input', z.prettifyError(error));
  const requestedTime = toInstant(preferred.date, preferred.time, context.business.timezone);
  return requestReschedule(context, { visitId, startAt, endAt, requestedTime });
}

async function findVisitByToken({ database }: Dependencies, publicToken: string): Promise<VisitKey> {
  const key = await database
    .selectFrom('visits')
    .select(['businessId', 'id as visitId'])
    .where('publicToken', '=', publicToken)
    .executeTakeFirst();
  if (!key) throw new DomainError('not_found', 'No visit has this publicToken');
  return key;
}

// The event's id is the visit's, so adding it again after a move replaces the first.
function renderCalendar({ visit, title, seller, buyer }: VisitView, link: string): string {
  const event = { id: visit.id, start: new Date(visit.startAt), end: new Date(visit.endAt), url: link };
  const status = visit.state === 'skipped' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED;
  return ical({
    events: [{ ...event, status, summary: `${seller.name}: ${title}`, location: buyer.address || null }],
  }).toString();
}
