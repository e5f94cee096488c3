import fastifyHelmet from '@fastify/helmet'
import type { FastifyInstance } from 'fastify'

import type { Settings } from '../settings'

function getPaymentFrameSources(settings: Settings): string[] {
  // The card page is framed, and 3-D Secure navigates that frame to the cardholder's bank.
  return settings.HYPERSWITCH_URL ? [new URL(settings.HYPERSWITCH_URL).origin, 'https:'] : []
}

/** The content policy loads no script, style, image or data from another origin. */
export async function registerSecurityHeaders(
  app: FastifyInstance,
  settings: Settings
): Promise<void> {
  await app.register(fastifyHelmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // The QR decoder is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'blob:', 'data:'],
        fontSrc: ["'self'", 'data:'],
        connectSrc: ["'self'", 'blob:', 'data:'],
        frameSrc: ["'self'", ...getPaymentFrameSources(settings)],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"]
      }
    },
    strictTransportSecurity: settings.PUBLIC_URL.startsWith('https:') && {
      includeSubDomains: false
    }
  })
}
