/** Removes `values` from `selection` if it contains all of them, and otherwise adds them. */
export function toggleValues<Value>(selection: Value[], values: Value[]): Value[] {
  const otherValues = selection.filter((value) => !values.includes(value))
  const containsAll = values.every((value) => selection.includes(value))
  return containsAll ? otherValues : [...otherValues, ...values]
}
