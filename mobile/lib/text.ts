/** Joins the non-empty parts with a middle dot, which never starts a line. */
export function joinDetails(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join('\u00a0· ')
}

/** Keeps a short phrase, such as a date, on one line. */
export function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00a0')
}

export function getFirstName(name: string): string {
  // A leading word that ends in a full stop is a title or an initial.
  return name.split(/\s+/).find((word) => !word.endsWith('.')) ?? name
}

export function getInitials(name: string): string {
  const words = name.trim().split(/\s+/)
  const outerWords = words.length > 1 ? [getFirstName(name), ...words.slice(-1)] : words
  return outerWords
    .map((word) => [...word][0])
    .join('')
    .toUpperCase()
}
