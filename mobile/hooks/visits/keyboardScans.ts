/** On a phone or tablet, a USB scanner types into the focused code field, so nothing is captured. */
export function useKeyboardScans(_onScan: (code: string) => void): void {}
