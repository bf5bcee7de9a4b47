/**
 * One form for a passphrase that two keyboards encode differently. Smart punctuation on iOS types
 * curly quotes for ' and ", and an em dash for two hyphens. A change here breaks existing backups.
 */
export function normalizePassphrase(passphrase: string): string {
  return passphrase
    .normalize('NFKC')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/—/g, '--');
}
