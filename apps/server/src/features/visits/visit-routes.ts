import {
  bookingRequestSchema,
  cancellationRequestSchema,
  deliveryOutcomeSchema,
  idSchema,
  onMyWayRequestSchema,
  positionRequestSchema,
  positionResponseSchema,
} from '@trade-service/domain';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies.ts';
import type { App } from '../../http/create-app.ts';
import { getBusinessId } from '../../http/request-session.ts';
import { recordPosition } from './record-position.ts';
import { sendBooking } from './send-booking.ts';
import { sendCancellation } from './send-cancellation.ts';
import { sendOnMyWay } from './send-on-my-way.ts';

const params = z.object({ visitId: idSchema });
const response = { 200: deliveryOutcomeSchema };

export function registerVisitRoutes(app: App, dependencies: Dependencies): void {
  app.post('/api/visits/:visitId/booking', { schema: { params, body: bookingRequestSchema, response } }, (request) =>
    sendBooking(dependencies, { businessId: getBusinessId(request), ...request.params, ...request.body }),
  );

  app.post(
    '/api/visits/:visitId/cancellation',
    { schema: { params, body: cancellationRequestSchema, response } },
    (request) =>
      sendCancellation(dependencies, { businessId: getBusinessId(request), ...request.params, ...request.body }),
  );

  app.post('/api/visits/:visitId/on-my-way', { schema: { params, body: onMyWayRequestSchema, response } }, (request) =>
    sendOnMyWay(dependencies, { businessId: getBusinessId(request), ...request.params, ...request.body }),
  );

  app.post(
    '/api/tracking/:sessionId/position',
    {
      schema: {
        params: z.object({ sessionId: idSchema }),
        body: positionRequestSchema,
        response: { 200: positionResponseSchema },
      },
    },
    async (request) => ({
      isLive: await recordPosition(
        dependencies,
        { businessId: getBusinessId(request), ...request.params },
        request.body,
      ),
    }),
  );
}
