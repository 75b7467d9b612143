import { useState } from 'react';
import Card from '../../common/components/Card';
import Button from '../../common/components/Button';
import ListRow from '../../common/components/ListRow';
import Section from '../../common/components/Section';
import { formatPartialDate } from '../../common/format/dates';
import { formatNumber } from '../../common/format/text';

// A local hill may have hundreds of ascents, which would push the forecast out of reach.
const INITIAL_ROW_COUNT = 3;
const PAGE_ROW_COUNT = 50;
const SOURCE_LABELS = {
  gps: 'Recorded',
  manual: 'Logged by hand',
  import: 'Imported',
  watch: 'Recorded on your watch',
};

/** `ascents` are oldest first, and are shown newest first. */
export default function HillAscentsSection({ ascents, navigation }) {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = ascents.length - rowCount;
  const openAscent = ({ id, walkId }) =>
    walkId
      ? navigation.push('WalkDetail', { walkId })
      : navigation.push('EditAscent', { ascentId: id });
  return (
    <Section title="Your ascents">
      <Card isList>
        {ascents
          .slice(-rowCount)
          .reverse()
          .map((ascent) => (
            <ListRow
              key={ascent.id}
              title={formatPartialDate(ascent.date)}
              subtitle={ascent.notes || SOURCE_LABELS[ascent.source]}
              onPress={() => openAscent(ascent)}
            />
          ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={`Show earlier ascents (${formatNumber(hiddenCount)})`}
            onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
          />
        )}
      </Card>
    </Section>
  );
}
