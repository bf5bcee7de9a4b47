export function DeleteAllDataRow(): null {
  return null;
}
