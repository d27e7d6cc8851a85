import { type FakePermission } from '@/dev/fakes/createFakePermission';
import { type Observable } from '@/dev/state/observable';
import { type Permission } from '@/services/Permission';

/** Returns `fake` with a permission that follows `setting`, and that updates it on a request. */
export function connectPermission<Fake extends FakePermission>(
  fake: Fake,
  setting: Observable<Permission>,
): Fake {
  fake.setPermission(setting.getValue());
  setting.addListener(fake.setPermission);
  return {
    ...fake,
    async requestPermission() {
      await fake.requestPermission();
      setting.setValue(await fake.getPermission());
    },
  };
}
