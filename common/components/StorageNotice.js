import { useState } from 'react';
import { useDatabaseValue } from '../hooks/useRecords';
import Notice from './Notice';

// Most serious first.
const NOTICES = [
  {
    kind: 'lossy',
    tone: 'danger',
    message:
      'A file on this phone was damaged and some entries may be missing. It has been set aside. Restore a backup to bring them back.',
  },
  {
    kind: 'low-space',
    tone: 'warning',
    message: 'Your phone’s storage is full. Free some space so that Fellmark can keep saving.',
  },
  {
    kind: 'repaired',
    tone: 'info',
    message:
      'A file on this phone was damaged. Fellmark set it aside and repaired your log from its second copy.',
  },
];

export default function StorageNotice() {
  const [dismissedNotice, setDismissedNotice] = useState(null);
  const notice = useDatabaseValue(({ problems }) =>
    NOTICES.find(({ kind }) => problems.some((problem) => problem.kind === kind)),
  );
  if (!notice || notice === dismissedNotice) {
    return null;
  }
  return (
    <Notice
      tone={notice.tone}
      message={notice.message}
      action={{ label: 'Dismiss', onPress: () => setDismissedNotice(notice) }}
    />
  );
}
