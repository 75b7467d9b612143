import './longLists.css';
import PanelButton from '../panel/PanelButton';
import PanelCard from '../panel/PanelCard';
import { loadSampleLog } from '../sampleLog';

function PanelSection({ runtime }) {
  return (
    <PanelCard title="Log">
      <PanelButton
        label="Load a sample log (200 Munros)"
        action={() => loadSampleLog(runtime.database)}
      />
    </PanelCard>
  );
}

export default {
  PanelSection,
  createTestApi: ({ database }) => ({ loadSampleLog: () => loadSampleLog(database) }),
};
