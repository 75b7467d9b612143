import { useNavigation } from '@react-navigation/native';
import Button from '../../../common/components/Button';
import Slot from '../../../common/components/Slot';
import { formatPartialDate } from '../../../common/format/dates';
import { joinDetails, joinNames } from '../../../common/format/text';
import useFormatters from '../../../common/hooks/useFormatters';
import SummitMark from '../../../hills/components/SummitMark';
import useProgress from '../../../hills/hooks/useProgress';
import { getHillList } from '../../../hills/services/hillTable';
import SelectionLayout from './SelectionLayout';

export default function HillSummary({ hill, direction, onClose }) {
  const navigation = useNavigation();
  const { formatHeight } = useFormatters();
  const lastAscent = useProgress().getHillAscents(hill.id).at(-1);
  const listNames = hill.listIds.map((listId) => getHillList(listId).name);
  return (
    <SelectionLayout
      leading={<SummitMark size={26} isBagged={Boolean(lastAscent)} />}
      title={hill.name}
      captions={[
        joinDetails(formatHeight(hill.heightM), hill.gridRef, direction),
        lastAscent?.date
          ? `Last climbed ${formatPartialDate(lastAscent.date)}`
          : joinNames(listNames, 2),
      ]}
      otherActions={<Slot name="map.hillActions" hill={hill} />}
      onClose={onClose}
    >
      <Button
        grow
        icon="checkmark-circle"
        label="Log summit"
        onPress={() => navigation.push('ManualLog', { hillId: hill.id })}
      />
      <Button
        grow
        variant="secondary"
        label="Hill details"
        onPress={() => navigation.push('HillDetail', { hillId: hill.id })}
      />
    </SelectionLayout>
  );
}
