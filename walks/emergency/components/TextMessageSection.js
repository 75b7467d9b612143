import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import Row from '../../../common/components/Row';
import Section from '../../../common/components/Section';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import useFeedback from '../../../common/hooks/useFeedback';
import useRuntime from '../../../common/hooks/useRuntime';

export default function TextMessageSection({ message, textNumbers }) {
  const { clipboard, telephony } = useRuntime().drivers;
  const { showToast } = useFeedback();
  const { run: composeText } = useAsyncAction({
    action: (phoneNumber) => telephony.composeText(phoneNumber, message),
  });
  const { run: copyMessage } = useAsyncAction({
    async action() {
      await clipboard.copyText(message);
      showToast({ message: 'Message copied' });
    },
  });

  return (
    <Section title="Signal too weak to call?">
      <Card>
        <AppText selectable>{message}</AppText>
        <Row wrap>
          {[...textNumbers, null].map((phoneNumber) => (
            <Button
              key={phoneNumber ?? 'contact'}
              grow
              variant={phoneNumber ? 'primary' : 'secondary'}
              label={`Text ${phoneNumber ?? 'a friend'}`}
              onPress={() => composeText(phoneNumber)}
            />
          ))}
          <Button grow variant="secondary" label="Copy" onPress={copyMessage} />
        </Row>
        <AppText variant="caption" color="muted">
          Add what has happened and how many of you there are. Until you get a reply, assume that
          nobody has read it.
        </AppText>
      </Card>
    </Section>
  );
}
