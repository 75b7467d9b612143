import { firestore } from './backend';

/** Ranks are shared by all accounts, so each test file uses a list of its own and resets it. */
export async function deleteCompletions(listId) {
  const { docs } = await firestore.collection('completions').where('listId', '==', listId).get();
  await Promise.all(docs.map((completion) => completion.ref.delete()));
}
