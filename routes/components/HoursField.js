import AppText from '../../common/components/AppText';
import ChipGroup from '../../common/components/ChipGroup';
import Column from '../../common/components/Column';

const OPTIONS = [3, 4, 5, 6, 7, 8, 10, 12].map((hours) => ({ value: hours, label: `${hours} h` }));

export default function HoursField({ label, hours, onChange }) {
  return (
    <Column gap={0}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <ChipGroup isScrollable label={label} options={OPTIONS} value={hours} onChange={onChange} />
    </Column>
  );
}
