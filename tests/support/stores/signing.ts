import { KeyObject, sign, verify } from 'node:crypto';

// Jest's own `require` cannot load this package.
const x509 = process.getBuiltinModule('node:module').createRequire(__filename)('@peculiar/x509');

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };
const encoded = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
const asJose = (key) => ({ key, dsaEncoding: 'ieee-p1363' });

export function signJwt(header, payload, privateKey) {
  const content = `${encoded(header)}.${encoded(payload)}`;
  return `${content}.${sign('sha256', Buffer.from(content), asJose(privateKey)).toString('base64url')}`;
}

/** The payload, if that key signed it. */
export function readJwt(jwt, publicKey) {
  const [header, payload, signature = ''] = jwt.split('.');
  const isSigned = verify('sha256', Buffer.from(`${header}.${payload}`), asJose(publicKey), Buffer.from(signature, 'base64url'));
  return isSigned ? JSON.parse(Buffer.from(payload, 'base64url').toString()) : undefined;
}

async function certificate(name, issuer, { isAuthority = true, oid = '' }) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
  const made = await x509.X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.subject ?? `CN=${name}`,
    notBefore: new Date('2020-01-01'),
    notAfter: new Date('2049-01-01'),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions: [
      new x509.BasicConstraintsExtension(isAuthority),
      ...(oid ? [new x509.Extension(oid, false, Uint8Array.of(5, 0))] : []),
    ],
  });
  return { subject: made.subject, keys, der: Buffer.from(made.rawData) };
}

/** A chain of three certificates with the marks that Apple's verifier looks for. */
export async function appleSigner() {
  const root = await certificate('Test root', undefined, {});
  const middle = await certificate('Test intermediate', root, { oid: '1.2.840.113635.100.6.2.1' });
  const leaf = await certificate('Test leaf', middle, { isAuthority: false, oid: '1.2.840.113635.100.6.11.1' });
  const header = { alg: 'ES256', x5c: [leaf, middle, root].map(({ der }) => der.toString('base64')) };
  const key = KeyObject.from(leaf.keys.privateKey);
  return { root: root.der, sign: (payload) => signJwt(header, { ...payload, signedDate: Date.now() }, key) };
}
