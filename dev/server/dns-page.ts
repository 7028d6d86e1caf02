import formBody from '@fastify/formbody';
import { html } from 'ghtml';
import { z } from 'zod';
import type { App } from '../../apps/server/src/http/create-app.ts';
import { sendPage } from '../../apps/server/src/pages/configure-public-pages.ts';
import { renderPage } from '../../apps/server/src/pages/render-page.ts';
import type { FakeDns, FakeDnsRecord } from '../fakes/server/fake-dns.ts';
import { dnsRecordSchema } from '@trade-service/domain';

const DNS_PATH = '/dev/dns';

const recordFormSchema = z.object({
  type: dnsRecordSchema.shape.type,
  domain: z.string().trim().toLowerCase(),
  name: z.string().trim().toLowerCase(),
  value: z.string().trim(),
});

/** A stand-in for a registrar's DNS settings. */
export function registerDnsPage(app: App, dns: FakeDns): void {
  app.register(async (scope: App) => {
    await scope.register(formBody);

    scope.get(DNS_PATH, (_request, reply) => sendPage(reply, renderDnsPage(dns.records)));

    scope.post(DNS_PATH, { schema: { body: recordFormSchema } }, ({ body: { type, domain, name, value } }, reply) => {
      dns.records.push({ type, hostname: name === '@' ? domain : `${name}.${domain}`, value });
      return reply.redirect(DNS_PATH, 303);
    });

    scope.post(`${DNS_PATH}/clear`, (_request, reply) => {
      dns.records.length = 0;
      return reply.redirect(DNS_PATH, 303);
    });
  });
}

function renderDnsPage(records: FakeDnsRecord[]): string {
  const rows = records.map(
    ({ type, hostname, value }) => html`<li><strong>${type}</strong> ${hostname} → ${value}</li>`,
  );
  return renderPage(
    'Dev DNS',
    html`
      <main class="stack narrow">
        <h1>Dev DNS</h1>
        <form class="card" method="post" action="${DNS_PATH}">
          <label>Registered domain<input name="domain" required placeholder="example.com.au" /></label>
          <label>Type<input name="type" required pattern="TXT|CNAME|A" placeholder="TXT, CNAME or A" /></label>
          <label>Name<input name="name" required placeholder="www" /></label>
          <label>Value<input name="value" required /></label>
          <button class="button primary">Add record</button>
        </form>
        <form class="card" method="post" action="${DNS_PATH}/clear">
          <h2>Records</h2>
          <ul class="lines">!${rows}</ul>
          <button class="button secondary">Delete all records</button>
        </form>
      </main>
    `,
  );
}
