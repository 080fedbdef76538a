import { generateKeyPairSync, sign, verify } from 'node:crypto';
import { KJUR } from 'jsrsasign';

const encoded = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
const asJose = (key) => ({ key, dsaEncoding: 'ieee-p1363' });

export function signJwt(header, payload, privateKey) {
  const content = `${encoded(header)}.${encoded(payload)}`;
  return `${content}.${sign('sha256', Buffer.from(content), asJose(privateKey)).toString('base64url')}`;
}

/** The payload, if that key signed it. */
export function readJwt(jwt, publicKey) {
  const [header, payload, signature = ''] = jwt.split('.');
  const isSigned = verify(
    'sha256',
    Buffer.from(`${header}.${payload}`),
    asJose(publicKey),
    Buffer.from(signature, 'base64url'),
  );
  return isSigned ? JSON.parse(Buffer.from(payload, 'base64url').toString()) : undefined;
}

function certificate(name, issuer, { cA = true, oid = '' }) {
  const keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  const made = new KJUR.asn1.x509.Certificate({
    serial: { int: 1 },
    subject: { str: `/CN=${name}` },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    notbefore: '200101000000Z',
    notafter: '490101000000Z',
    sbjpubkey: keys.publicKey.export({ type: 'spki', format: 'pem' }),
    ext: [{ extname: 'basicConstraints', cA }, ...(oid ? [{ extname: oid, extn: '0500' }] : [])],
    sigalg: 'SHA256withECDSA',
    cakey: (issuer?.keys ?? keys).privateKey.export({ type: 'pkcs8', format: 'pem' }),
  });
  return { name, keys, der: Buffer.from(made.tohex(), 'hex') };
}

/** A chain of three certificates with the marks that Apple's verifier looks for. */
export function appleSigner() {
  const root = certificate('Test root', undefined, {});
  const middle = certificate('Test intermediate', root, { oid: '1.2.840.113635.100.6.2.1' });
  const leaf = certificate('Test leaf', middle, { cA: false, oid: '1.2.840.113635.100.6.11.1' });
  const header = { alg: 'ES256', x5c: [leaf, middle, root].map(({ der }) => der.toString('base64')) };
  return {
    root: root.der,
    sign: (payload) => signJwt(header, { ...payload, signedDate: Date.now() }, leaf.keys.privateKey),
  };
}
