import ChipGroup from '../../../common/components/ChipGroup';
import SegmentedControl from '../../../common/components/SegmentedControl';
import Sheet from '../../../common/components/Sheet';
import { SCOPE_OPTIONS } from '../../hooks/useHillFilter';

const STATUS_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'remaining', label: 'Remaining' },
  { value: 'bagged', label: 'Bagged' },
];

export default function HillFilterSheet({ filter, onClose }) {
  function selectScope(scope) {
    filter.setScope(scope);
    onClose();
  }
  return (
    <Sheet title="Hills on the map" onClose={onClose}>
      <SegmentedControl
        label="Show"
        options={STATUS_OPTIONS}
        value={filter.status}
        onChange={filter.setStatus}
      />
      <ChipGroup label="List" options={SCOPE_OPTIONS} value={filter.scope} onChange={selectScope} />
    </Sheet>
  );
}
