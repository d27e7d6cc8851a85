import { type Permission } from '@/services/Permission';

export interface FakePermission {
  getPermission(): Promise<Permission>;
  /** Grants an undetermined permission. Like iOS, it never asks again after a refusal. */
  requestPermission(): Promise<void>;
  setPermission(permission: Permission): void;
}

export function createFakePermission(initialPermission: Permission): FakePermission {
  let permission = initialPermission;
  return {
    getPermission: async () => permission,
    async requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
  };
}
