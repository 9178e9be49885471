import { parseConfig } from '../../../src/config/parse-config.js';
import { verifiersConfigSchema } from '../../../src/config/verifiers.config.js';
import { createVerifiers } from '../../../src/create-verifiers.js';
import { it as baseTest } from '../app-fixture.js';
import { createTestApp } from '../test-app.js';
import { type MockVendors, startMockVendors } from './mock-vendors.js';
import { writeVendorSecrets } from './vendor-secrets.js';

/**
 * `http` reaches an instance with the real verifiers, whose requests go to `vendors`.
 * `testApp` shares its database and keeps the stand-ins, so `signIn` works for both.
 */
export const it = baseTest.extend<{ vendors: MockVendors }>({
  vendors: async ({ onTestFinished }, provide) => {
    const vendors = await startMockVendors();
    onTestFinished(vendors.close);
    await provide(vendors);
  },

  http: async ({ testApp, vendors }, provide) => {
    const { variables, deleteFiles } = await writeVendorSecrets();
    const config = parseConfig(verifiersConfigSchema, variables);
    await deleteFiles();

    const instance = await createTestApp({
      variables: { DATABASE_URL: testApp.config.DATABASE_URL },
      ...createVerifiers(config, vendors.transport),
    });
    await provide(instance.http);
    await instance.close();
  },
});
