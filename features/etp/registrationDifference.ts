import { toRegistrationKey } from '@domain/registrations';

export interface CharacterPair {
  /** Empty where that registration has no character. */
  onPass: string;
  seen: string;
}

/** Pads the shorter registration before the ending that both share, so one omitted character marks one position. */
export function alignRegistrations(passRegistration: string, seenRegistration: string): CharacterPair[] {
  const onPass = [...toRegistrationKey(passRegistration)];
  const seen = [...toRegistrationKey(seenRegistration)];
  const shorter = onPass.length < seen.length ? onPass : seen;
  let suffixLength = 0;
  while (suffixLength < shorter.length && onPass.at(-1 - suffixLength) === seen.at(-1 - suffixLength))
    suffixLength += 1;
  const padding = Array.from({ length: Math.abs(onPass.length - seen.length) }, () => '');
  shorter.splice(shorter.length - suffixLength, 0, ...padding);
  return onPass.map((character, index) => ({ onPass: character, seen: seen[index] ?? '' }));
}
