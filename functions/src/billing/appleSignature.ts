import { X509Certificate } from 'node:crypto';

import { compactVerify, decodeProtectedHeader } from 'jose';
import { z } from 'zod';

import { VerificationError } from './purchaseState';

// node:crypto does not list extensions, so these are the OIDs as they appear in a DER certificate.
/** 1.2.840.113635.100.6.11.1: the certificate signs App Store receipts. */
const RECEIPT_SIGNER_OID = Buffer.from('060a2a864886f76364060b01', 'hex');
/** 1.2.840.113635.100.6.2.1: Apple's Worldwide Developer Relations authority. */
const INTERMEDIATE_OID = Buffer.from('060a2a864886f76364060201', 'hex');

const headerSchema = z.object({ x5c: z.tuple([z.string(), z.string(), z.string()]) });
const signedDateSchema = z.object({ signedDate: z.number() });

function isSignedBy(certificate: X509Certificate, issuer: X509Certificate): boolean {
  return issuer.ca && certificate.checkIssued(issuer) && certificate.verify(issuer.publicKey);
}

function isValidAt({ validFrom, validTo }: X509Certificate, instantMs: number): boolean {
  return Date.parse(validFrom) <= instantMs && instantMs <= Date.parse(validTo);
}

async function readSignedPayload(jws: string, root: X509Certificate): Promise<unknown> {
  // The chain's own third certificate is ignored: only the configured `root` is trusted.
  const [leafBase64, intermediateBase64] = headerSchema.parse(decodeProtectedHeader(jws)).x5c;
  const leaf = new X509Certificate(Buffer.from(leafBase64, 'base64'));
  const intermediate = new X509Certificate(Buffer.from(intermediateBase64, 'base64'));
  if (!isSignedBy(intermediate, root) || !isSignedBy(leaf, intermediate)) {
    throw new Error('x5c does not lead to the configured root certificate');
  }
  if (!leaf.raw.includes(RECEIPT_SIGNER_OID) || !intermediate.raw.includes(INTERMEDIATE_OID)) {
    throw new Error('x5c lacks the App Store certificate extensions');
  }

  const { payload } = await compactVerify(jws, leaf.publicKey, { algorithms: ['ES256'] });
  const content: unknown = JSON.parse(Buffer.from(payload).toString());
  const { signedDate } = signedDateSchema.parse(content);
  if (![leaf, intermediate, root].every((certificate) => isValidAt(certificate, signedDate))) {
    throw new Error(`x5c has a certificate that is not valid at signedDate ${signedDate}`);
  }
  return content;
}

/** Returns the payload of a JWS that the App Store signed. It makes no network request. */
export async function verifyAppleSignature<Payload>(
  jws: string,
  root: X509Certificate,
  schema: z.ZodType<Payload>,
): Promise<Payload> {
  try {
    return schema.parse(await readSignedPayload(jws, root));
  } catch (cause) {
    const reason = cause instanceof z.ZodError ? z.prettifyError(cause) : String(cause);
    throw new VerificationError(`Invalid App Store JWS: ${reason}`, { cause });
  }
}
