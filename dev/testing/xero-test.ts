import { test as serverTest } from './server-test.ts';
import { XeroDriver } from './xero-driver.ts';

export const test = serverTest.extend<{ xero: XeroDriver }>({
  /** The owner's connection to a new organisation, set up with the suggested settings. */
  xero: async ({ owner }, provide) => {
    const driver = new XeroDriver(owner);
    await driver.connect();
    await provide(driver);
  },
});
