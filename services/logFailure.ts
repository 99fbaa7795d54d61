/** Returns a rejection handler for work whose failure must not interrupt the user. */
export function logFailure(operationName: string): (error: unknown) => void {
  return (error) => console.warn(`${operationName} failed:`, error);
}
