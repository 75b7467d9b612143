import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import useAsyncAction from '../hooks/useAsyncAction';
import useFeedback from '../hooks/useFeedback';
import useRuntime from '../hooks/useRuntime';
import { colors, radii, spacing } from '../theme';
import AppText from './AppText';
import Button from './Button';
import Card from './Card';
import Row from './Row';

const QR_CODE_SIZE = 152;

/** A link's QR code, text, Copy and Share. `message` is shared before the link. Children go on top. */
export default function ShareLinkCard({ url, message, children }) {
  const { clipboard, documents } = useRuntime().drivers;
  const { showToast } = useFeedback();
  const { run: copyLink } = useAsyncAction({
    async action() {
      await clipboard.copyText(url);
      showToast({ message: 'Link copied' });
    },
  });
  const { run: shareLink } = useAsyncAction({
    action: () => documents.shareText(message ? `${message} ${url}` : url),
  });

  return (
    <Card>
      {children}
      <View accessible role="img" aria-label="QR code of the link" style={styles.qrCode}>
        <QRCode value={url} size={QR_CODE_SIZE} />
      </View>
      <AppText selectable variant="caption" color="muted" align="center">
        {url}
      </AppText>
      <Row wrap>
        <Button grow variant="secondary" icon="copy-outline" label="Copy link" onPress={copyLink} />
        <Button grow variant="secondary" icon="share-outline" label="Share" onPress={shareLink} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Scanners need a light margin about four modules wide.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.page + spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.overlay,
  },
});
