import { z } from 'zod';
import { coordinatesSchema } from '../clients/client.ts';
import { deliverySchema, messageDestinationSchema } from '../documents/delivery.ts';
import { idSchema } from '../fields/id.ts';
import { instantSchema } from '../time/time-schemas.ts';

export const TRACKING_DURATION_MINUTES = 120;

const messageRequestSchema = z.object({ deliveryId: idSchema, destination: messageDestinationSchema });

/** Carries the times that the owner saw. */
export const bookingRequestSchema = messageRequestSchema.extend({ startAt: instantSchema, endAt: instantSchema });
export type BookingRequest = z.infer<typeof bookingRequestSchema>;

export const cancellationRequestSchema = messageRequestSchema;
export type CancellationRequest = z.infer<typeof cancellationRequestSchema>;

/** With `shouldTrack`, the message has a link to a tracking session, whose id is the `deliveryId`. */
export const onMyWayRequestSchema = messageRequestSchema.extend({ shouldTrack: z.boolean() });
export type OnMyWayRequest = z.infer<typeof onMyWayRequestSchema>;

export const deliveryOutcomeSchema = deliverySchema.pick({ status: true, failureCode: true });
export type DeliveryOutcome = z.infer<typeof deliveryOutcomeSchema>;

export const positionRequestSchema = coordinatesSchema;
export const positionResponseSchema = z.object({ isLive: z.boolean() });

export const pushTokenRequestSchema = z.object({ token: z.string().regex(/^Expo(nent)?PushToken\[[\w-]{1,200}\]$/) });
