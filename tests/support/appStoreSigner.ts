import { execFileSync } from 'node:child_process';
import { createPrivateKey, randomUUID, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CompactSign } from 'jose';

import { DAY_MS } from '../../src/domain/time/localTime';

const AUTHORITY = 'basicConstraints=critical,CA:TRUE';
export const CHAIN_EXTENSIONS = {
  root: AUTHORITY,
  intermediate: `${AUTHORITY}\n1.2.840.113635.100.6.2.1=ASN1:NULL`,
  leaf: '1.2.840.113635.100.6.11.1=ASN1:NULL',
};

/** The certificate is valid for a year from now. */
function createCertificate(directory, name, issuerName, extensions) {
  const runOpenssl = (command) =>
    execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  const signer = issuerName
    ? `-CA ${issuerName}.pem -CAkey ${issuerName}.key -CAcreateserial`
    : `-signkey ${name}.key`;
  writeFileSync(join(directory, 'extensions'), extensions);
  runOpenssl(`ecparam -name prime256v1 -genkey -noout -out ${name}.key`);
  runOpenssl(`req -new -key ${name}.key -subj /CN=${name} -out request`);
  runOpenssl(
    `x509 -req -in request ${signer} -sha256 -days 365 -extfile extensions -out ${name}.pem`,
  );
  return new X509Certificate(readFileSync(join(directory, `${name}.pem`)));
}

/** An active monthly subscription's transaction, as the App Store signs it. */
export function buildTransaction(fields = {}) {
  return {
    bundleId: 'com.yonday.app',
    environment: 'Production',
    productId: 'yonday_premium_monthly',
    originalTransactionId: randomUUID(),
    purchaseDate: Date.now() - DAY_MS,
    expiresDate: Date.now() + 29 * DAY_MS,
    signedDate: Date.now(),
    ...fields,
  };
}

/** Signs as the App Store does, with a new certificate chain that `config` trusts. */
export function createAppStoreSigner(extensionOverrides = {}) {
  const extensions = { ...CHAIN_EXTENSIONS, ...extensionOverrides };
  const directory = mkdtempSync(join(tmpdir(), 'yonday-chain-'));
  const root = createCertificate(directory, 'root', null, extensions.root);
  const intermediate = createCertificate(
    directory,
    'intermediate',
    'root',
    extensions.intermediate,
  );
  const leaf = createCertificate(directory, 'leaf', 'intermediate', extensions.leaf);
  const privateKey = createPrivateKey(readFileSync(join(directory, 'leaf.key')));
  rmSync(directory, { recursive: true });

  const chain = [leaf, intermediate, root].map(({ raw }) => raw.toString('base64'));
  const sign = (payload, x5c = chain) =>
    new CompactSign(Buffer.from(JSON.stringify(payload)))
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(privateKey);

  /** Resolves to the body of a version 2 server notification. */
  async function signNotification(transaction, renewalInfo = {}) {
    const { signedDate } = transaction;
    const data = {
      signedTransactionInfo: await sign(transaction),
      signedRenewalInfo: await sign({ signedDate, ...renewalInfo }),
    };
    return { signedPayload: await sign({ signedDate, data }) };
  }

  const config = { rootCertificate: root, bundleId: 'com.yonday.app', allowsTestPurchases: false };
  return { config, chain, sign, signNotification };
}
