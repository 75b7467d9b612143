/** Where the functions run: London. The rewrites in firebase.json name it too. */
export const REGION = 'europe-west2';
