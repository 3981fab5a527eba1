const SHORT_LENGTH = 4;

/** Staff know a vehicle by its serial number, which is the last group of digits: a BH series plate ends in letters. */
export function shortenRegistration(regNo: string): string {
  return (regNo.match(/\d+/g)?.at(-1) ?? regNo).slice(-SHORT_LENGTH);
}
