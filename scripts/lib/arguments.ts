/** Ends the command if it was given a name that it does not know. */
export function refuseUnknown(kind: string, given: string[], known: string[]): void {
  const unknown = given.find((name) => !known.includes(name));
  if (unknown === undefined) return;
  console.error(`There is no ${kind} called ${unknown}. Choose from: ${known.join(', ')}.`);
  process.exit(1);
}
