import type { Dialer } from '@/src/shared/services/toolServices';

export interface FakeToolServices {
  dialer: Dialer & { dialedNumbers: string[] };
}

export function createFakeToolServices(): FakeToolServices {
  const dialedNumbers: string[] = [];
  return {
    dialer: {
      dialedNumbers,
      dialNumber(phoneNumber) {
        dialedNumbers.push(phoneNumber);
        return Promise.resolve();
      },
    },
  };
}
