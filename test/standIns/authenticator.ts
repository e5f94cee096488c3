import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto'

const USER_PRESENT = 0x01
const USER_VERIFIED = 0x04
const HAS_CREDENTIAL_DATA = 0x40

const computeSha256 = (data) => createHash('sha256').update(data).digest()

/** Encodes the CBOR that WebAuthn needs: small integers, short strings and small maps. */
function encodeCbor(value) {
  const encodeHead = (majorType, argument) =>
    Buffer.from(argument < 24 ? [(majorType << 5) | argument] : [(majorType << 5) | 24, argument])
  if (typeof value === 'number') return value < 0 ? encodeHead(1, -1 - value) : encodeHead(0, value)
  if (value instanceof Map) {
    return Buffer.concat([encodeHead(5, value.size), ...[...value].flat().map(encodeCbor)])
  }
  return Buffer.concat([
    encodeHead(Buffer.isBuffer(value) ? 2 : 3, value.length),
    Buffer.from(value)
  ])
}

/** A software authenticator with one ES256 passkey. Unlike a browser's, it can claim any origin. */
export function createAuthenticator() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' })
  const credentialId = randomBytes(16)

  function buildCredential(buffers) {
    const id = credentialId.toString('base64url')
    const entries = Object.entries(buffers).map(([key, bytes]) => [
      key,
      bytes.toString('base64url')
    ])
    return { id, rawId: id, type: 'public-key', response: Object.fromEntries(entries) }
  }

  function buildAuthenticatorData(rpId, flags) {
    return Buffer.concat([computeSha256(rpId), Buffer.from([flags, 0, 0, 0, 0])])
  }

  return {
    createAttestation({ challenge, rp }, { origin }) {
      const { x, y } = publicKey.export({ format: 'jwk' })
      const coseKey = new Map([
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')]
      ])
      const aaguid = Buffer.alloc(16)
      const authData = Buffer.concat([
        buildAuthenticatorData(rp.id, USER_PRESENT | USER_VERIFIED | HAS_CREDENTIAL_DATA),
        aaguid,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodeCbor(coseKey)
      ])
      return buildCredential({
        clientDataJSON: Buffer.from(JSON.stringify({ type: 'webauthn.create', challenge, origin })),
        attestationObject: encodeCbor(
          new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData }))
        )
      })
    },

    createAssertion({ challenge, rpId }, { origin, isUserVerified = true }) {
      const clientDataJSON = Buffer.from(
        JSON.stringify({ type: 'webauthn.get', challenge, origin })
      )
      const flags = USER_PRESENT | (isUserVerified ? USER_VERIFIED : 0)
      const authenticatorData = buildAuthenticatorData(rpId, flags)
      const signedData = Buffer.concat([authenticatorData, computeSha256(clientDataJSON)])
      const signature = sign('sha256', signedData, privateKey)
      return buildCredential({ clientDataJSON, authenticatorData, signature })
    }
  }
}
