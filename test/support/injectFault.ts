export const FAULTS = ['fails', 'hangs'] as const;

/** Makes each call of `service[methodName]` reject or stay pending, without its effect. */
export function injectFault(service, methodName: string, fault: (typeof FAULTS)[number]) {
  const method = service[methodName];
  const hungCalls: (() => void)[] = [];
  service[methodName] = (...parameters) =>
    new Promise((resolve, reject) => {
      if (fault === 'fails') reject(new Error(`${methodName} failed`));
      else hungCalls.push(() => resolve(method(...parameters)));
    });
  return {
    restoreMethod() {
      service[methodName] = method;
    },
    resumeHungCalls: () => hungCalls.forEach((resumeCall) => resumeCall()),
  };
}
