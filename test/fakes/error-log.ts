const loggedErrors = [];
let areErrorsAllowed = false;

export function createFakeErrorLog() {
  return { logError: jest.fn((_operationName, error) => loggedErrors.push(error)) };
}

/** Declares that the current test makes a background job fail on purpose. */
export function allowLoggedErrors() {
  areErrorsAllowed = true;
}

/** Runs after each test, and throws the first logged error unless the test allowed it. */
export function checkLoggedErrors() {
  const unexpectedErrors = loggedErrors.splice(0).filter(() => !areErrorsAllowed);
  areErrorsAllowed = false;
  if (unexpectedErrors.length > 0) throw unexpectedErrors[0];
}
