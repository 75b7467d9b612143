import { MEGABYTE } from '../../common/format/bytes';
import { formatNumber } from '../../common/format/text';

/** "0.4 MB" or "18 MB". */
export function formatFileSize(sizeBytes) {
  const megabytes = sizeBytes / MEGABYTE;
  return `${formatNumber(megabytes, megabytes < 9.95 ? 1 : 0)} MB`;
}
