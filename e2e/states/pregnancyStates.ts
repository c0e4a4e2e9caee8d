export const PREGNANCY_STATES = [
  { name: 'launch-error', options: { fault: 'database-error' } },
  { name: 'today', options: { scenario: 'sample' } },
];
