import { isToday } from 'date-fns/isToday';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../common/components/AppText';
import Button from '../../common/components/Button';
import Card from '../../common/components/Card';
import Column from '../../common/components/Column';
import Row from '../../common/components/Row';
import ShareLinkCard from '../../common/components/ShareLinkCard';
import { formatClockTime } from '../../common/format/dates';
import { formatCount } from '../../common/format/text';
import { getPartyLink } from '../services/partyCode';

/** The code and expiry. The QR code starts open for a creator whom nobody has joined yet. */
export default function InvitationCard({ party: { code, expiresAt, isCreator, members } }) {
  const [isExpanded, setIsExpanded] = useState(isCreator && members.length === 0);
  const heading = (
    <Row spread wrap>
      <Column gap={0}>
        <AppText variant="label" color="muted">
          Party code
        </AppText>
        <AppText selectable variant="figure" testID="party-code" style={styles.code}>
          {code}
        </AppText>
        <AppText variant="caption" color="muted">
          Ends {isToday(expiresAt) ? 'today' : 'tomorrow'} at {formatClockTime(expiresAt)}
        </AppText>
        {isExpanded && members.length > 0 && (
          <AppText variant="label" color="success" aria-live="polite">
            {formatCount(members.length, 'walker has', 'walkers have')} joined
          </AppText>
        )}
      </Column>
      <Button
        variant="link"
        icon={isExpanded ? 'chevron-up' : 'qr-code-outline'}
        label={isExpanded ? 'Hide' : 'Invite'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
    </Row>
  );

  return isExpanded ? (
    <ShareLinkCard
      url={getPartyLink(code)}
      message={`Join my party in Fellmark with the code ${code}.`}
    >
      {heading}
    </ShareLinkCard>
  ) : (
    <Card>{heading}</Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 3 },
});
