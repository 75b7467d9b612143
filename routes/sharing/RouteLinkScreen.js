import { useState } from 'react';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Screen from '../../common/components/Screen';
import TextField from '../../common/components/TextField';
import { findLinkedRouteId } from './services/links';

export default function RouteLinkScreen({ navigation }) {
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const routeId = findLinkedRouteId(text);

  function openRoute() {
    setHasSubmitted(true);
    if (routeId) {
      navigation.replace('SharedRoute', { routeId });
    }
  }

  return (
    <Screen footer={<Button label="Open route" onPress={openRoute} />}>
      <TextField
        label="Route link"
        placeholder="Paste the link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        error={hasSubmitted && !routeId ? 'Paste the whole link to a Fellmark route.' : null}
        onChangeText={setText}
        onSubmitEditing={openRoute}
      />
      <AppText color="muted">
        For a QR code, use your phone’s camera. Published routes are also listed on the pages of
        their hills.
      </AppText>
    </Screen>
  );
}
