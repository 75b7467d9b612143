import { writeBackup } from '../../profile/services/backup';

export async function writeBackupText(database, collections) {
  const lines = [];
  const appendLine = (line) => lines.push(line);
  await writeBackup({ database, collections, readBlob: database.blobs.read, append: appendLine });
  return lines.join('');
}
