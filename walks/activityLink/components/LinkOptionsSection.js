import Card from '../../../common/components/Card';
import Section from '../../../common/components/Section';
import SwitchRow from '../../../common/components/SwitchRow';
import usePreference from '../../../common/hooks/usePreference';
import { descriptionsPreference, hillWalksOnlyPreference } from '../services/collections';
import DescriptionPreview from './DescriptionPreview';

export default function LinkOptionsSection({ canWriteDescriptions }) {
  const [isDescriptionEnabled, setIsDescriptionEnabled] = usePreference({
    preference: descriptionsPreference,
  });
  const [isHillWalksOnly, setIsHillWalksOnly] = usePreference({
    preference: hillWalksOnlyPreference,
  });
  const writesDescriptions = canWriteDescriptions && isDescriptionEnabled;
  return (
    <Section title="Options">
      <Card isList>
        <SwitchRow
          title="Hill days only"
          subtitle="Leave out walks and runs that pass no summit"
          value={isHillWalksOnly}
          onChange={setIsHillWalksOnly}
        />
        <SwitchRow
          title="Add progress to descriptions"
          subtitle={
            canWriteDescriptions
              ? 'One line under your own words'
              : 'Needs permission to edit your activities'
          }
          value={writesDescriptions}
          disabled={!canWriteDescriptions}
          onChange={setIsDescriptionEnabled}
        />
        {writesDescriptions && <DescriptionPreview />}
      </Card>
    </Section>
  );
}
