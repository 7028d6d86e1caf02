import { expect, test } from 'vitest';
import { startJsonServer } from '../../../../dev/testing/start-json-server.ts';
import { createOsrmRoutePlanner } from './osrm-route-planner.ts';

const origin = { lat: -33.8, lng: 151.2 };
const destination = { lat: -33.9, lng: 151.1 };
const routeResponse = { code: 'Ok', routes: [{ duration: 754.2, distance: 9000 }] };

test('getDrivingSeconds puts each longitude before its latitude', async () => {
  const { baseUrl, requests } = await startJsonServer(routeResponse);

  await createOsrmRoutePlanner(baseUrl).getDrivingSeconds(origin, destination);

  expect(requests).toMatchObject([{ url: '/route/v1/driving/151.2,-33.8;151.1,-33.9?overview=false' }]);
});

test("getDrivingSeconds returns the first route's duration", async () => {
  const { baseUrl } = await startJsonServer(routeResponse);

  expect(await createOsrmRoutePlanner(baseUrl).getDrivingSeconds(origin, destination)).toBe(754.2);
});

test('getDrivingSeconds throws when there is no route', async () => {
  const { baseUrl } = await startJsonServer({ code: 'NoRoute' }, 400);

  await expect(createOsrmRoutePlanner(baseUrl).getDrivingSeconds(origin, destination)).rejects.toThrow('status 400');
});
