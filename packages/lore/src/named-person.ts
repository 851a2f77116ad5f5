/** Someone whom a sentence refers to: the seeker as "you", anyone else by name. */
export interface NamedPerson {
  name: string;
  isSeeker: boolean;
}

/** "you" or "Mei". */
export function formatPerson({ name, isSeeker }: NamedPerson): string {
  return isSeeker ? 'you' : name;
}

/** "your" or "Mei’s". */
export function formatPossessive({ name, isSeeker }: NamedPerson): string {
  return isSeeker ? 'your' : `${name}’s`;
}
