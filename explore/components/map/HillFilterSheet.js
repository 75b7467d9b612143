import { groupBy } from '../../../common/arrays';
import AppText from '../../../common/components/AppText';
import ChipGroup from '../../../common/components/ChipGroup';
import Column from '../../../common/components/Column';
import SegmentedControl from '../../../common/components/SegmentedControl';
import Sheet from '../../../common/components/Sheet';
import useActiveListIds from '../../../hills/hooks/useActiveListIds';
import { SCOPE_OPTIONS } from '../../hooks/useHillFilter';

const STATUS_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'remaining', label: 'Remaining' },
  { value: 'bagged', label: 'Bagged' },
];

export default function HillFilterSheet({ filter, onClose }) {
  const activeListIds = useActiveListIds();
  const optionsByHeading = groupBy(SCOPE_OPTIONS, ({ value, group }) =>
    !group || activeListIds.includes(value) ? 'Lists' : group,
  );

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
      {[...optionsByHeading].map(([heading, options]) => (
        <Column key={heading} gap={0}>
          <AppText variant="label" color="muted">
            {heading}
          </AppText>
          <ChipGroup
            label={heading}
            options={options}
            value={filter.scope}
            onChange={selectScope}
          />
        </Column>
      ))}
    </Sheet>
  );
}
