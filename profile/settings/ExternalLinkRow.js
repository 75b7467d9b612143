import { Linking } from 'react-native';
import Icon from '../../common/components/Icon';
import ListRow from '../../common/components/ListRow';
import useAsyncAction from '../../common/hooks/useAsyncAction';

export default function ExternalLinkRow({ url, ...rowProps }) {
  const openLink = useAsyncAction({ action: () => Linking.openURL(url) });
  return (
    <ListRow
      role="link"
      trailing={<Icon name="open-outline" size={18} color="muted" />}
      onPress={openLink.run}
      {...rowProps}
    />
  );
}
