import { useState } from 'react';
import AppText from '../../common/components/AppText';
import ChipGroup from '../../common/components/ChipGroup';
import Column from '../../common/components/Column';

const OPTIONS = [3, 4, 5, 6, 7, 8, 10, 12].map((hours) => ({ value: hours, label: `${hours} h` }));

export default function HoursField({ label, hours, onChange }) {
  // ChipGroup scrolls only to its initial value, so it remounts when a search changes `hours`.
  // The walker's first choice fixes the key, which keeps a screen reader's focus on the chip.
  const [fixedKey, setFixedKey] = useState(null);
  const groupKey = fixedKey ?? hours;

  function chooseHours(chosenHours) {
    setFixedKey(groupKey);
    onChange(chosenHours);
  }

  return (
    <Column gap={0}>
      <AppText variant="label" color="muted">
        {label}
      </AppText>
      <ChipGroup
        key={groupKey}
        isScrollable
        label={label}
        options={OPTIONS}
        value={hours}
        onChange={chooseHours}
      />
    </Column>
  );
}
