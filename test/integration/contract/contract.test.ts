/** Runs the same tests against the fake API and the real server, so that they cannot drift apart. */
import { FakeApi } from '../../../dev/fake-api/FakeApi';
import { setUpDevServer } from '../support/setUpDevServer';
import { describeAccountContract } from './accountContract';
import { describeSharingContract } from './sharingContract';
import { describeSyncContract } from './syncContract';

const devServer = setUpDevServer();

describe.each([
  { name: 'fake API', createConnection: () => new FakeApi().createConnection() },
  { name: 'real server', createConnection: devServer.createConnection },
])('$name', ({ createConnection }) => {
  describeAccountContract(createConnection);
  describeSyncContract(createConnection);
  describeSharingContract(createConnection);
});
