import usePreference from '../../../common/hooks/usePreference';
import { blockedAuthorsPreference } from '../../../conditions/services/reports/collections';

export default function useBlockedAuthorIds() {
  const [authors] = usePreference({ preference: blockedAuthorsPreference });
  return authors.map((author) => author.id);
}
