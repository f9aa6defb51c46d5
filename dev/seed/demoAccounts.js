/** The accounts that the preview's panel offers. Every seeded player signs in as `<handle>@example.com`. */
export const DEMO_ACCOUNTS = [
  { email: 'mira@example.com', description: 'Regular player and host' },
  { email: 'asha@example.com', description: 'Hosts at home' },
  { email: 'tom@example.com', description: 'Runs a role-playing campaign' },
  { email: 'dicehall@example.com', description: 'Owns the store Dice Hall' },
];
