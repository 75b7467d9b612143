import CheckRow from '../../common/components/CheckRow';
import ListRow from '../../common/components/ListRow';
import { joinDetails } from '../../common/format/text';
import useFormatters from '../../common/hooks/useFormatters';
import useProgress from '../hooks/useProgress';
import SummitMark from './SummitMark';

/** A hill with the height and area that tell namesakes apart. `onChange` makes it a checkbox. */
export default function HillRow({ hill, detail, showsArea = true, ...rowProps }) {
  const { formatHeight } = useFormatters();
  const { isBagged } = useProgress();
  const RowComponent = rowProps.onChange ? CheckRow : ListRow;
  return (
    <RowComponent
      title={hill.name}
      subtitle={joinDetails(formatHeight(hill.heightM), detail, showsArea && hill.area)}
      leading={<SummitMark isBagged={isBagged(hill.id)} />}
      {...rowProps}
    />
  );
}
