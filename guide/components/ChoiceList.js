import Card from '../../common/components/Card';
import ListRow from '../../common/components/ListRow';

// A hill's label is its name and height, and then its area.
const HILL_LABEL_PATTERN = /^(.+? (?:m|ft)), (.+)$/;

/** The rows cannot be pressed unless `onChoose` is given. */
export default function ChoiceList({ labels, onChoose }) {
  return (
    <Card isList>
      {labels.map((label, index) => {
        const [, title = label, subtitle] = HILL_LABEL_PATTERN.exec(label) ?? [];
        return (
          <ListRow
            key={index}
            title={title}
            subtitle={subtitle}
            onPress={onChoose && (() => onChoose(label))}
          />
        );
      })}
    </Card>
  );
}
