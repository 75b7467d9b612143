import useHillPickerBridge from '../../bridges/useHillPickerBridge';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import IconButton from '../../common/components/IconButton';
import { spacing } from '../../common/theme';
import HillRow from '../../hills/components/HillRow';
import SummitMark from '../../hills/components/SummitMark';
import useProgress from '../../hills/hooks/useProgress';
import { getHill } from '../../hills/services/hillTable';
import { isLoggedOnDay } from '../services/walkRecords';

export default function WalkHillsField({ hillIds, walk, date, error, onChange }) {
  const { pickHills } = useHillPickerBridge();
  const { getHillAscents } = useProgress();
  const isRepeat = (hillId) => !walk && isLoggedOnDay({ hillId, date }, getHillAscents);

  async function addHills() {
    onChange((await pickHills({ selectedIds: hillIds })) ?? hillIds);
  }

  return (
    <Column gap={spacing.sm}>
      <AppText variant="label" color="muted">
        Summits
      </AppText>
      {hillIds.length > 0 && (
        <Card isList>
          {hillIds.map(getHill).map((hill) => (
            <HillRow
              key={hill.id}
              hill={hill}
              detail={isRepeat(hill.id) && 'Already logged for this day'}
              leading={<SummitMark isBagged />}
              trailing={
                <IconButton
                  icon="close"
                  color="muted"
                  label={`Remove ${hill.name}`}
                  onPress={() => onChange(hillIds.filter((hillId) => hillId !== hill.id))}
                />
              }
            />
          ))}
        </Card>
      )}
      <Button variant="secondary" icon="add" label="Add hills" onPress={addHills} />
      {Boolean(error) && (
        <AppText role="alert" variant="caption" color="dangerText">
          {error}
        </AppText>
      )}
    </Column>
  );
}
