const PASSWORD = 'trig-point';

/** The accounts that `npm run dev` creates in the Auth emulator. */
export const TEST_LOGINS = [
  { displayName: 'Walker A', email: 'walker.a@example.com', password: PASSWORD },
  { displayName: 'Walker B', email: 'walker.b@example.com', password: PASSWORD },
];
