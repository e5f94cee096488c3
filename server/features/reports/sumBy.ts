export function sumBy<Key extends string>(rows: Record<NoInfer<Key>, number>[], key: Key): number {
  return rows.reduce((total, row) => total + row[key], 0)
}
