import { removeDuplicates } from '../../../common/arrays';
import ChipGroup from '../../../common/components/ChipGroup';
import ProgressBar from '../../../common/components/ProgressBar';
import WizardStep from '../../../common/components/WizardStep';
import { getHillList, HILL_LISTS } from '../../services/hillTable';
import { POPULAR_LIST_IDS } from '../../services/nextHill';

const LIST_OPTIONS = [
  { value: null, label: 'A mixture' },
  ...removeDuplicates([...POPULAR_LIST_IDS.map(getHillList), ...HILL_LISTS]).map((list) => ({
    value: list.id,
    label: list.name,
  })),
];

export default function ListStep({ wizard, ...stepProps }) {
  const { options, updateOptions, matching, matchedFraction, cancelMatching, setStep } = wizard;
  return (
    <WizardStep
      {...stepProps}
      title="Is it a log of one list?"
      hint="Many hills share a name. Knowing the list tells most of them apart."
      back={
        matching.isBusy
          ? { label: 'Cancel', onPress: cancelMatching }
          : { onPress: () => setStep('columns') }
      }
      next={{ label: 'Match hills', isBusy: matching.isBusy, onPress: matching.run }}
    >
      {matching.isBusy ? (
        <ProgressBar label="Matching hills" color="bagged" fraction={matchedFraction} />
      ) : (
        <ChipGroup
          label="List"
          options={LIST_OPTIONS}
          value={options.listId}
          onChange={(listId) => updateOptions({ listId })}
        />
      )}
    </WizardStep>
  );
}
