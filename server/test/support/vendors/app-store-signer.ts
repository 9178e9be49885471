import 'reflect-metadata';

import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509';
import { SignJWT } from 'jose';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
/** Apple's library requires these marker extensions. */
const INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';
const LEAF_OID = '1.2.840.113635.100.6.11.1';
const DER_NULL = new Uint8Array([0x05, 0x00]);

async function createCertificate(
  name: string,
  extensions: Extension[],
  issuer?: { name: string; privateKey: CryptoKey },
) {
  const { publicKey, privateKey } = await crypto.subtle.generateKey(ALGORITHM, true, [
    'sign',
    'verify',
  ]);
  const certificate = await X509CertificateGenerator.create({
    subject: name,
    issuer: issuer?.name ?? name,
    publicKey,
    signingKey: issuer?.privateKey ?? privateKey,
    signingAlgorithm: ALGORITHM,
    extensions,
  });

  return { name, privateKey, certificate };
}

/** Signs payloads as the App Store does, with a certificate chain of its own. */
export async function createAppStoreSigner() {
  const authority = new BasicConstraintsExtension(true);
  const root = await createCertificate('CN=Test Root', [authority]);
  const intermediate = await createCertificate(
    'CN=Test Intermediate',
    [authority, new Extension(INTERMEDIATE_OID, false, DER_NULL)],
    root,
  );
  const leaf = await createCertificate(
    'CN=Test Leaf',
    [new Extension(LEAF_OID, false, DER_NULL)],
    intermediate,
  );
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));

  return {
    rootCertificate: root.certificate.toString('pem'),
    signPayload: (payload: object) =>
      new SignJWT({ signedDate: Date.now(), ...payload })
        .setProtectedHeader({ alg: 'ES256', x5c })
        .sign(leaf.privateKey),
  };
}
