import AppText from '../../../common/components/AppText';
import Notice from '../../../common/components/Notice';
import Section from '../../../common/components/Section';
import { formatPartialDate } from '../../../common/format/dates';

function getWarning({ isInvented, hasPathGrades }) {
  if (isInvented) {
    return 'Only the summits are real. The paths and slopes are invented, so never walk by this map.';
  }
  return hasPathGrades
    ? null
    : 'Paths on this map are not graded, so a scramble or a climb can look like any other path.';
}

export default function RegionSourceSection({ pack }) {
  return (
    <Section title="About this map">
      <Notice tone="warning" message={getWarning(pack)} />
      {!pack.isInvented && (
        <AppText color="muted">
          {pack.sourceDate
            ? `Paths and names are as mapped on ${formatPartialDate(pack.sourceDate)}.`
            : 'Its source is undated, so paths may have changed.'}
        </AppText>
      )}
      <AppText variant="caption" color="muted">
        {pack.credits.join('\n')}
      </AppText>
    </Section>
  );
}
