import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import IconButton from '../../../common/components/IconButton';
import ScreenHeader from '../../../common/components/ScreenHeader';

const TITLES_BY_STATUS = { idle: 'Record a walk', recording: 'Recording', paused: 'Walk paused' };

function RecordHeader({ status, showsFigures, onChangeShowsFigures }) {
  const navigation = useNavigation();
  return (
    <ScreenHeader title={TITLES_BY_STATUS[status]}>
      {status !== 'idle' && (
        <>
          <IconButton
            icon={showsFigures ? 'expand-outline' : 'contract-outline'}
            label={showsFigures ? 'Show a bigger map' : 'Show the figures'}
            onPress={() => onChangeShowsFigures(!showsFigures)}
          />
          <IconButton
            icon="options-outline"
            label="Walk options"
            onPress={() => navigation.navigate('RecordOptions')}
          />
        </>
      )}
    </ScreenHeader>
  );
}

// Setting header options re-renders the navigator, which a fix must not do.
export default memo(RecordHeader);
