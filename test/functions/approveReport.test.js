import { createTestUser } from './support/backend';

const approveReport = ({ cloud }, fields) =>
  cloud.call('approveReport', { reportId: 'report', authorName: 'Walker A', note: '', ...fields });

test.each(['note', 'authorName'])('an abusive %s is refused', async (fieldName) => {
  const request = approveReport(await createTestUser(), { [fieldName]: 'Fuck off' });
  await expect(request).rejects.toThrow('may offend');
});

describe('after 20 reports in a day', () => {
  let author;

  beforeAll(async () => {
    author = await createTestUser();
    for (let number = 1; number <= 20; number += 1) {
      await approveReport(author, { reportId: `report${number}` });
    }
  });

  test('another report is refused', async () => {
    await expect(approveReport(author, { reportId: 'report21' })).rejects.toThrow(
      '20 reports a day',
    );
  });

  test('the last report can be retried', async () => {
    await expect(approveReport(author, { reportId: 'report20' })).resolves.toBeNull();
  });
});
