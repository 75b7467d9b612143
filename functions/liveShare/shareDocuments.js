import { firestore } from '../common/admin';

// The collection's TTL policy needs `expiresAt` as a Timestamp.
const converter = {
  toFirestore: (share) => ({ ...share, expiresAt: new Date(share.expiresAt) }),
  fromFirestore: (snapshot) => ({
    ...snapshot.data(),
    expiresAt: snapshot.get('expiresAt').toMillis(),
  }),
};

export const getShareReference = (token) =>
  firestore.collection('liveShares').doc(token).withConverter(converter);
