import Button from '../../../common/components/Button';
import Card from '../../../common/components/Card';
import ListRow from '../../../common/components/ListRow';
import Section from '../../../common/components/Section';
import useAsyncAction from '../../../common/hooks/useAsyncAction';
import usePreference from '../../../common/hooks/usePreference';
import useRuntime from '../../../common/hooks/useRuntime';
import { blockedAuthorsPreference } from '../../services/reports/collections';
import { unblockAuthor } from '../../services/reports/reportActions';

export default function BlockedAuthorsSection() {
  const { database } = useRuntime();
  const [authors] = usePreference({ preference: blockedAuthorsPreference });
  const { run } = useAsyncAction({ action: (userId) => unblockAuthor(database, userId) });
  if (authors.length === 0) {
    return null;
  }
  return (
    <Section title="Blocked walkers">
      <Card isList>
        {authors.map(({ id, name }) => (
          <ListRow
            key={id}
            title={name}
            trailing={
              <Button
                variant="link"
                label="Unblock"
                aria-label={`Unblock ${name}`}
                onPress={() => run(id)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
