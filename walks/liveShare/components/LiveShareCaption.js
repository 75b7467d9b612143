import AppText from '../../../common/components/AppText';
import Icon from '../../../common/components/Icon';
import Row from '../../../common/components/Row';
import useLiveShare from '../hooks/useLiveShare';

/** A line on Record for the routine statuses. LiveShareBar shows the others. */
export default function LiveShareCaption() {
  const [status] = useLiveShare().statuses;
  if (!status || status.needsAttention) {
    return null;
  }
  const color = status.tone === 'info' ? 'link' : status.tone;
  return (
    <Row gap={6}>
      <Icon name="radio-outline" size={16} color={color} />
      <AppText variant="caption" color={color}>
        {status.title}
      </AppText>
    </Row>
  );
}
