import { createRequire } from 'node:module'

import { openSync } from 'fontkit'

function openFont(moduleName: string): PDFKit.Mixins.PDFFontSource {
  const font = openSync(createRequire(import.meta.url).resolve(moduleName))
  // PDFKit accepts a parsed font, which its type declarations omit.
  return font as unknown as PDFKit.Mixins.PDFFontSource
}

// The standard PDF fonts lack Greek, Cyrillic and many accented letters. Documents share the parsed
// fonts, because parsing their kerning tables takes longer than the rest of a document.
export const FONTS = {
  regular: openFont('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  semibold: openFont('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf')
}
