function splitName(displayName: string): string[] {
  return displayName.trim().split(/\s+/);
}

export function getFirstName(displayName: string): string {
  return splitName(displayName)[0] ?? '';
}

export function getInitials(displayName: string): string {
  return splitName(displayName)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}
