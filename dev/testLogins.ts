export const TEST_PASSWORD = 'yonday-test';

/** Seeded into the Auth emulator by `npm run dev`. Two accounts, to try switching between them. */
export const TEST_LOGINS = [
  { email: 'first@example.com', password: TEST_PASSWORD },
  { email: 'second@example.com', password: TEST_PASSWORD },
] as const;
