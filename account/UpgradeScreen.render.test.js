import { render, screen } from '@testing-library/react-native';
import { RuntimeContext } from '../common/hooks/useRuntime';
import { createDatabase } from '../common/storage/database';
import { createMemoryFiles } from '../test/support/memoryFiles';
import { createSession } from './services/session';
import UpgradeScreen from './UpgradeScreen';

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('./components/LegalLinks', () => 'LegalLinks');

test('with no store connected, the screen says so and offers no purchase', async () => {
  const database = await createDatabase({ files: createMemoryFiles() }).open();
  const runtime = {
    database,
    drivers: { auth: {}, billing: null },
    services: { session: createSession({ database }) },
  };

  render(
    <RuntimeContext value={runtime}>
      <UpgradeScreen />
    </RuntimeContext>,
  );

  expect(screen.getByText(/not connected to an app store/)).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});
