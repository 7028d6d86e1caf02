import { listProblems } from '../../apps/server/src/features/xero/save-report.ts';
import type { FakeOrganisation } from '../fakes/xero/fake-organisation.ts';
import type { TestOwner } from './test-owner.ts';
import {
  onboardingResponseSchema,
  xeroAccountsResponseSchema,
  type XeroConnection,
  type XeroProblem,
  type XeroProblemCause,
  type XeroResolveRequest,
  type XeroSettings,
} from '@trade-service/domain';

/** Uses the Xero routes as an owner does, with a new organisation in the fake Xero. */
export class XeroDriver {
  readonly owner: TestOwner;
  readonly organisation: FakeOrganisation;

  constructor(owner: TestOwner, organisation = owner.server.xero.addOrganisation('Harbour Plumbing Pty Ltd')) {
    this.owner = owner;
    this.organisation = organisation;
  }

  async post(command: string, body: object = {}): Promise<unknown> {
    const response = await this.owner.request('POST', `/api/xero/${command}`, body);
    if (!response.ok) throw new Error(`${command} returned ${response.status}: ${await response.text()}`);
    return response.json();
  }

  /** Submits the consent page, and returns the callback address that it redirects to. An empty list cancels. */
  async submitConsent(organisations = [this.organisation]): Promise<string> {
    const { url } = onboardingResponseSchema.parse(await this.post('connect'));
    const body = new URLSearchParams({ choice: organisations.map(({ id }) => id).join() });
    return (await fetch(url, { method: 'POST', body, redirect: 'manual' })).headers.get('location') ?? '';
  }

  async authorize(): Promise<void> {
    await (await fetch(await this.submitConsent())).text();
  }

  /** Saves the suggested settings, with `overrides`. */
  async setUp(overrides: Partial<XeroSettings> = {}): Promise<void> {
    const organisationId = this.organisation.id;
    const { suggestedSettings } = xeroAccountsResponseSchema.parse(await this.post('accounts', { organisationId }));
    await this.post('setup', { organisationId, settings: { ...suggestedSettings, ...overrides } });
  }

  async connect(overrides: Partial<XeroSettings> = {}): Promise<void> {
    await this.authorize();
    await this.setUp(overrides);
  }

  async sync(): Promise<void> {
    await this.post('sync');
  }

  getConnection(): Promise<XeroConnection> {
    return this.owner.store.get('xeroConnections', this.owner.businessId);
  }

  listProblems(): Promise<XeroProblem[]> {
    return listProblems(this.owner.server.dependencies.database, this.owner.businessId);
  }

  async listCauses(): Promise<XeroProblemCause[]> {
    return (await this.listProblems()).map(({ cause }) => cause);
  }

  /** Applies `action` to the business's only problem. */
  async resolve(action: XeroResolveRequest['action']): Promise<void> {
    const [problem] = await this.listProblems();
    await this.post('resolve', { problemId: problem?.id, action });
  }

  /** Returns the routes of the requests that wrote to the organisation, in order. */
  listWrites(): string[] {
    return this.organisation.requests.map(({ route }) => route).filter((route) => !route.startsWith('GET'));
  }
}
