import Button from '../common/components/Button';
import NotFoundScreen from '../common/components/NotFoundScreen';
import Notice from '../common/components/Notice';
import PastDateField from '../common/components/PastDateField';
import Screen from '../common/components/Screen';
import ScreenHeader from '../common/components/ScreenHeader';
import Section from '../common/components/Section';
import TextField from '../common/components/TextField';
import { joinNames } from '../common/format/text';
import ListGainsCard from '../hills/components/ListGainsCard';
import { MAX_NOTES_LENGTH } from '../hills/services/collections';
import { getHill } from '../hills/services/hillTable';
import WalkFigureFields from './components/WalkFigureFields';
import WalkHillsField from './components/WalkHillsField';
import useWalk from './hooks/useWalk';
import useWalkForm from './hooks/useWalkForm';
import { MAX_WALK_NAME_LENGTH } from './services/collections';

// A recording's date is a fact. A file's can be a planner's invention.
const RECORDED_SOURCES = ['gps', 'watch'];

function DetailFields({ form }) {
  const { values, setValue, hasTrack } = form;
  return (
    <>
      <TextField
        label="Name"
        value={values.name}
        onChangeText={(text) => setValue('name', text)}
        maxLength={MAX_WALK_NAME_LENGTH}
      />
      {!hasTrack && <WalkFigureFields form={form} />}
      <TextField
        multiline
        label="Notes"
        placeholder="Route, weather, company"
        value={values.notes}
        onChangeText={(text) => setValue('notes', text)}
        maxLength={MAX_NOTES_LENGTH}
      />
    </>
  );
}

function WalkForm({ walk, initialHillIds }) {
  const form = useWalkForm({ walk, initialHillIds });
  const { values, errors, setValue, save } = form;
  const invalidNames = Object.keys(errors).map((key) => (key === 'hillIds' ? 'summits' : key));
  const footer = (
    <>
      <Notice
        tone="danger"
        message={
          invalidNames.length > 0 ? `Check the ${joinNames(invalidNames)}.` : save.errorMessage
        }
      />
      <Button label="Save" isBusy={save.isBusy} onPress={save.run} />
    </>
  );
  return (
    <Screen footer={footer}>
      <ScreenHeader title={walk && 'Edit walk'} />
      {form.hasTrack && <DetailFields form={form} />}
      <WalkHillsField
        hillIds={values.hillIds}
        walk={walk}
        date={form.date}
        error={errors.hillIds}
        onChange={(hillIds) => setValue('hillIds', hillIds)}
      />
      {!RECORDED_SOURCES.includes(walk?.source) && (
        <PastDateField
          text={values.date}
          onChangeText={(text) => setValue('date', text)}
          error={errors.date}
        />
      )}
      {!form.hasTrack && (
        <Section title="Details (optional)">
          <DetailFields form={form} />
        </Section>
      )}
      <ListGainsCard hillIds={values.hillIds} />
    </Screen>
  );
}

export default function ManualLogScreen({ route }) {
  const { hillId, walkId } = route.params ?? {};
  const { walk, summits } = useWalk({ walkId });
  if (walkId && !walk) {
    return <NotFoundScreen itemName="walk" />;
  }
  const hillIds = walk ? summits.map((summit) => summit.hillId) : [getHill(hillId)?.id];
  return <WalkForm key={walkId ?? hillId} walk={walk} initialHillIds={hillIds.filter(Boolean)} />;
}
