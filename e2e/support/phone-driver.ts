import { expect, type Locator, type Page } from '@playwright/test';
import { deliveryKeySchema, type DeliveryKey } from '../../apps/server/src/services/delivery-reports.ts';
import { seedDemoBusiness } from '../../dev/demo/seed-demo-business.ts';
import type { TemporaryServer } from '../../dev/server/temporary-server.ts';

/** Creating the phone's database and filling it takes several times as long as any other step. */
const FIRST_SYNC_TIMEOUT_MS = 45_000;

export interface ItemInput {
  description: string;
  qty?: string;
  price: string;
  /** The labels of the options to pick, such as "GST-free" or "Discount". */
  options?: string[];
}

/** Uses the app's preview as its owner would, by what is on the screen. */
export class PhoneDriver {
  readonly page: Page;
  readonly server: TemporaryServer;
  readonly accountName: string;

  constructor(page: Page, server: TemporaryServer, accountName: string) {
    this.page = page;
    this.server = server;
    this.accountName = accountName;
  }

  /** Matches a label exactly, or a row by its first line. */
  getButton(name: string): Locator {
    const exactButton = this.page.getByRole('button', { name, exact: true });
    const row = this.page.getByRole('button').filter({ has: this.page.getByText(name, { exact: true }) });
    return this.getTopmost(exactButton.or(row));
  }

  getText(text: string | RegExp): Locator {
    // Playwright normalizes the no-break spaces of dates and times for a string, but not for a pattern.
    const matcher = typeof text === 'string' ? text : new RegExp(text.source.replaceAll(' ', '\\s'), text.flags);
    return this.getTopmost(this.page.getByText(matcher, { exact: true }));
  }

  getLabelled(label: string): Locator {
    return this.getTopmost(this.page.getByLabel(label, { exact: true }));
  }

  /** Leaves out matches in the other tabs, which stay in the page, and under a modal, which comes last. */
  private getTopmost(locator: Locator): Locator {
    return locator.and(this.page.locator(':not([inert] *)')).filter({ visible: true }).last();
  }

  /** Waits for the app's queries and renders. The function is missing until the preview has loaded. */
  async waitUntilIdle(): Promise<void> {
    await this.page.evaluate('globalThis.waitUntilIdle?.()');
  }

  /** Waits for the app to be idle first, so that the tap cannot hit a screen that is closing or a row that is moving. */
  async tapElement(locator: Locator): Promise<void> {
    await locator.waitFor();
    await this.waitUntilIdle();
    await locator.click();
  }

  /** Taps each button in turn. */
  async tapButtons(...names: string[]): Promise<void> {
    for (const name of names) await this.tapElement(this.getButton(name));
  }

  async chooseOption(option: string): Promise<void> {
    await this.tapElement(this.getTopmost(this.page.getByRole('radio', { name: option, exact: true })));
  }

  /** Waits for the tab to be selected, so that the next locator cannot match the previous tab's screen. */
  async openTab(name: string): Promise<void> {
    const tab = this.page.getByRole('tab', { name });
    await this.tapElement(tab);
    await expect(tab).toHaveAttribute('aria-selected', 'true');
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    await this.waitUntilIdle();
    for (const [label, value] of Object.entries(valuesByLabel)) await this.getLabelled(label).fill(value);
  }

  /** Types without a tap, so it fails unless the field labelled `label` has the focus. */
  async typeInFocusedField(label: string, text: string): Promise<void> {
    await expect(this.getLabelled(label)).toBeFocused();
    // react-native-web selects a field's text in a timeout after the focus, which can fire between separate key presses.
    await this.page.keyboard.insertText(text);
  }

  async confirmDialog(label: string): Promise<void> {
    await this.tapElement(this.page.getByRole('alertdialog').getByRole('button', { name: label, exact: true }));
  }

  /** Picks a row of the open sheet, and waits for that sheet to close. */
  async pickSheetRow(name: string): Promise<void> {
    const row = this.page.locator('dialog[open]:not([role=alertdialog])').getByText(name, { exact: true }).last();
    await this.waitUntilIdle();
    const element = await row.elementHandle();
    await this.tapElement(row);
    await element?.waitForElementState('hidden');
  }

  /** Starts and completes the visit on Today's card, and leaves the bill for later. */
  async completeNextVisit(): Promise<void> {
    await this.tapButtons('Start', 'Complete');
    await this.pickSheetRow('Later');
  }

  async startRecord(kind: 'Quote' | 'Job' | 'Invoice' | 'Client'): Promise<void> {
    await this.tapButtons('Create');
    await this.pickSheetRow(kind);
  }

  async openJob(title: string): Promise<void> {
    await this.openTab('Work');
    await this.chooseOption('Jobs');
    await this.tapButtons(title);
  }

  /** Starts the app on Today, or restarts it there. */
  async openApp(): Promise<void> {
    await this.waitUntilIdle();
    await this.page.goto(`${this.server.url}/?account=${this.accountName}`);
  }

  /** Restarts the app on the current screen. */
  async reloadApp(): Promise<void> {
    await this.waitUntilIdle();
    await this.page.reload();
  }

  async closeApp(): Promise<void> {
    await this.waitUntilIdle();
    await this.page.goto('about:blank');
  }

  async signIn(): Promise<void> {
    await this.openApp();
    await this.tapButtons('Continue with Google');
  }

  async signInToDemo(): Promise<void> {
    await seedDemoBusiness(this.server.dependencies, this.accountName);
    await this.signIn();
    await expect(this.getText('Also today')).toBeVisible({ timeout: FIRST_SYNC_TIMEOUT_MS });
  }

  async setUpBusiness({ isGstRegistered = true } = {}): Promise<void> {
    await this.signIn();
    await this.fillFields({ 'Business name': 'Sunny Sparks', ABN: '51 824 753 556' });
    if (!isGstRegistered) await this.chooseOption('No');
    await this.tapButtons('Continue');
    await this.fillFields({ Phone: '0491 570 006' });
    await this.tapButtons('Start 7-day free trial');
    await expect(this.getText('No visits today')).toBeVisible();
  }

  /** Books "Blocked drain" for today, for the new client Sam Lee, and returns to Today. */
  async bookUnpricedJob(): Promise<void> {
    await this.startRecord('Job');
    await this.fillFields({ Name: 'Sam Lee', Email: 'sam.lee@example.com' });
    await this.tapButtons('Save client');
    await this.fillFields({ Title: 'Blocked drain' });
    await this.tapButtons('Save job', 'Back');
  }

  async addItem({ description, qty = '1', price, options = [] }: ItemInput): Promise<void> {
    await this.tapButtons('Add item');
    await this.fillFields({ Description: description, Quantity: qty });
    await this.page.getByLabel(/^Price( |$)/).fill(price);
    for (const option of options) await this.chooseOption(option);
    await this.tapButtons('Save item');
    await expect(this.getLabelled('Description')).toBeHidden();
  }

  async sendDocument(channel: 'Email' | 'Text message' | 'Share PDF'): Promise<void> {
    await this.tapButtons('Send');
    await this.pickSheetRow(channel);
  }

  async setOffline(isOffline: boolean): Promise<void> {
    await this.page.context().setOffline(isOffline);
  }

  async getLatestDeliveryKey(): Promise<DeliveryKey> {
    const { messages } = this.server.inbox;
    await expect.poll(() => messages.length).toBeGreaterThan(0);
    return deliveryKeySchema.parse(messages.at(-1)?.deliveryKey);
  }

  /** Opens the link in the latest message, as the client. */
  async openLatestLink({ javaScriptEnabled = false } = {}): Promise<Page> {
    const { messages } = this.server.inbox;
    await expect.poll(() => messages.length).toBeGreaterThan(0);
    const link = /http\S+/.exec(messages.at(-1)?.text ?? '')?.[0];
    if (!link) throw new Error('The latest message has no link');
    return this.openClientPage(link, { javaScriptEnabled });
  }

  /** Opens `url` in a separate browser, which by default has no JavaScript. */
  async openClientPage(url: string, { javaScriptEnabled = false } = {}): Promise<Page> {
    const browser = this.page.context().browser();
    if (!browser) throw new Error('The page has no browser');
    const clientPage = await browser.newPage({ javaScriptEnabled, viewport: this.page.viewportSize() });
    this.page.once('close', () => void clientPage.close());
    await clientPage.goto(url);
    return clientPage;
  }
}
