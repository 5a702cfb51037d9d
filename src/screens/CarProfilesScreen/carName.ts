export const LONGEST_CAR_NAME = 40;

export const tidyName = (text: string): string =>
  text.replace(/\s+/g, ' ').trim();

export function problemWithName(
  name: string,
  otherNames: string[],
): 'empty' | 'tooLong' | 'taken' | null {
  if (!name) {
    return 'empty';
  }
  if ([...name].length > LONGEST_CAR_NAME) {
    return 'tooLong';
  }
  return otherNames.some(other => other.toLowerCase() === name.toLowerCase())
    ? 'taken'
    : null;
}
