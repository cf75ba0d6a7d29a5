import { createDeferred } from "./asyncControl";

export const INJECTED_ERROR = new Error("Injected failure");

/** Delays the next call of a service method. Returns the function that lets it run. */
export const delayNextCall = (service, methodName) => {
  const { promise, resolve } = createDeferred();
  const callMethod = service[methodName];
  jest.spyOn(service, methodName).mockImplementationOnce(async (...args) => {
    await promise;
    return callMethod(...args);
  });
  return resolve;
};

export const failNextCall = (service, methodName) =>
  jest.spyOn(service, methodName).mockRejectedValueOnce(INJECTED_ERROR);

export const failEveryCall = (service, methodName) =>
  jest.spyOn(service, methodName).mockRejectedValue(INJECTED_ERROR);
