export function delayNextWrite({ storage }, delayMs) {
  const setMany = storage.setMany.bind(storage);
  jest.spyOn(storage, 'setMany').mockImplementationOnce(async (entries) => {
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    await setMany(entries);
  });
}

/** Replaces the call with index `callIndex` of `target[methodName]` with `replacement`. */
export function replaceCall(target, methodName: string, callIndex: number, replacement) {
  const original = target[methodName].bind(target);
  let callCount = 0;
  target[methodName] = (...parameters) =>
    callCount++ === callIndex ? replacement() : original(...parameters);
}
