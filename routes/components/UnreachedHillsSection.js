import { groupBy } from '../../common/arrays';
import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';
import Section from '../../common/components/Section';
import { joinNames } from '../../common/format/text';
import { getHill } from '../../hills/services/hillTable';

const REASON_TITLES = {
  tooFar: 'Too far from a car park for one day',
  noSafeWay: 'No walkers’ way found from a car park',
  scramble: 'Every way up is a scramble',
  rockClimb: 'The top is a rock climb',
};

export default function UnreachedHillsSection({ unreached }) {
  if (unreached.length === 0) {
    return null;
  }
  return (
    <Section title="Not in this plan">
      <Card isList>
        {[...groupBy(unreached, ({ reason }) => reason)].map(([reason, group]) => (
          <ListRow
            key={reason}
            title={REASON_TITLES[reason]}
            subtitle={joinNames(group.map(({ hillId }) => getHill(hillId).name))}
          />
        ))}
      </Card>
    </Section>
  );
}
