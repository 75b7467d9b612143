import ActionTileRow from '../../../common/components/ActionTileRow';
import Column from '../../../common/components/Column';
import Row from '../../../common/components/Row';
import SheetHeader from '../../../common/components/SheetHeader';
import { spacing } from '../../../common/theme';

/** A SheetHeader, the main buttons (`children`), then the tiles in `otherActions`. */
export default function SelectionLayout({ otherActions, children, ...headerProps }) {
  return (
    <>
      <SheetHeader {...headerProps} />
      <Column gap={spacing.sm}>
        <Row>{children}</Row>
        <ActionTileRow>{otherActions}</ActionTileRow>
      </Column>
    </>
  );
}
