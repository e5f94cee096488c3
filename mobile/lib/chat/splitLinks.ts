import { tokenize } from 'linkifyjs'

export type TextSegment = { text: string; href?: string }

const SAFE_SCHEME = /^(https?|mailto):/i

/** Splits `text` into segments that concatenate to it. Web and e-mail addresses get an `href`. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const href = token.isLink ? token.toHref('https') : ''
    return { text: token.toString(), href: SAFE_SCHEME.test(href) ? href : undefined }
  })
}
