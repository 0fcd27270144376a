import { generateKeyPairSync, X509Certificate } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { KJUR } from 'jsrsasign';
import { daysFromNow } from './harness.ts';

export const ecKeys = () =>
  generateKeyPairSync('ec', {
    namedCurve: 'P-256',
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });

const AUTHORITY = { extname: 'basicConstraints', cA: true };
// The marks by which Apple's library knows its intermediate and its signing certificate. Each holds an ASN.1 null.
const INTERMEDIATE_MARK = { extname: '1.2.840.113635.100.6.2.1', extn: '0500' };
const SIGNER_MARK = { extname: '1.2.840.113635.100.6.11.1', extn: '0500' };

const utcTime = (days: number) =>
  `${new Date(daysFromNow(days)).toISOString().replace(/\D/g, '').slice(2, 14)}Z`;

function issue(name: string, ext: { extname: string }[], issuer?: { name: string; privateKey: string }) {
  const { publicKey, privateKey } = ecKeys();
  const certificate = new KJUR.asn1.x509.Certificate({
    version: 3,
    serial: { int: 1 },
    issuer: { str: `/CN=${issuer?.name ?? name}` },
    subject: { str: `/CN=${name}` },
    notbefore: utcTime(-1),
    notafter: utcTime(365),
    sbjpubkey: publicKey,
    ext,
    sigalg: 'SHA256withECDSA',
    cakey: issuer?.privateKey ?? privateKey,
  });
  return { name, privateKey, der: new X509Certificate(certificate.getPEM()).raw };
}

/** A root, an intermediate and a signer in the shape of Apple's, with keys made on the spot. */
export function makeAppleChain() {
  const root = issue('Test root', [AUTHORITY]);
  const intermediate = issue('Test intermediate', [AUTHORITY, INTERMEDIATE_MARK], root);
  const signer = issue('Test signer', [SIGNER_MARK], intermediate);
  const x5c = [signer, intermediate, root].map(({ der }) => der.toString('base64'));
  return {
    root: root.der,
    sign: (payload: object): string =>
      jwt.sign({ signedDate: Date.now(), ...payload }, signer.privateKey, {
        algorithm: 'ES256',
        header: { alg: 'ES256', x5c },
        noTimestamp: true,
      }),
  };
}
