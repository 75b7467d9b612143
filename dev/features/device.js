import { reloadAppAsync } from 'expo';
import SwitchRow from '../../common/components/SwitchRow';
import { onboardedPreference, setPreference } from '../../common/storage/preferences';
import clipboard from '../../drivers/clipboard';
import documents from '../../drivers/documents';
import files from '../../drivers/files';
import haptics from '../../drivers/haptics';
import random from '../../drivers/random';
import { useDevSetting } from '../devSetting';
import browserDocuments from '../drivers/browserDocuments';
import browserFiles from '../drivers/browserFiles';
import { airplaneMode, createSwitchableNetwork } from '../drivers/switchableNetwork';
import { IS_BROWSER } from '../host';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';

async function resetApp({ drivers }) {
  for (const name of await drivers.files.list('')) {
    await drivers.files.remove(name);
  }
  globalThis.localStorage?.clear();
  await reloadAppAsync();
}

function PanelSection({ runtime }) {
  const isAirplaneMode = useDevSetting({ setting: airplaneMode });
  return (
    <PanelCard title="Phone">
      <SwitchRow
        icon="airplane"
        title="Airplane mode"
        value={isAirplaneMode}
        onChange={airplaneMode.set}
      />
      <PanelButton label="Reset the app" action={() => resetApp(runtime)} />
    </PanelCard>
  );
}

export default {
  PanelSection,
  createDrivers: () => ({
    clipboard,
    haptics,
    random,
    network: createSwitchableNetwork(),
    files: IS_BROWSER ? browserFiles : files,
    documents: IS_BROWSER ? browserDocuments : documents,
  }),
  createTestApi({ database, collections }) {
    const getCollection = (name) => collections.find((collection) => collection.name === name);
    return {
      setAirplaneMode: airplaneMode.set,
      skipOnboarding: () => setPreference(database, onboardedPreference, true),
      listRecords: (collectionName) => database.list(getCollection(collectionName)),
      putRecords: (collectionName, records) =>
        database.transact((transaction) => {
          records.forEach((record) => transaction.put(getCollection(collectionName), record));
        }),
    };
  },
};
