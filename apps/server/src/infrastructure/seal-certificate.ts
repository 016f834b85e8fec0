import { generateKeyPairSync, randomBytes } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { createSecureContext } from 'node:tls';
import forge from 'node-forge';

const KEY_BIT_COUNT = 3072;
const VALIDITY_YEAR_COUNT = 20;

/** The operator's certificate and private key, as a PKCS #12 file. */
export interface SealCertificate {
  content: Uint8Array;
  password: string;
}

/** Creates a self-signed certificate with a random password. */
export function createSealCertificate(commonName: string): SealCertificate {
  const keyPair = generateKeyPairSync('rsa', {
    modulusLength: KEY_BIT_COUNT,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const privateKey = forge.pki.privateKeyFromPem(keyPair.privateKey);
  // node-forge reads `valueTagClass` as an ASN.1 type, although its type declarations call it a class.
  const valueTagClass: number = forge.asn1.Type.UTF8;
  const subject = [{ name: 'commonName', value: commonName, valueTagClass }];

  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(keyPair.publicKey);
  // The first byte keeps the number positive.
  certificate.serialNumber = `01${randomBytes(15).toString('hex')}`;
  certificate.validity.notAfter.setUTCFullYear(certificate.validity.notBefore.getUTCFullYear() + VALIDITY_YEAR_COUNT);
  certificate.setSubject(subject);
  certificate.setIssuer(subject);
  certificate.setExtensions([{ name: 'keyUsage', critical: true, digitalSignature: true, nonRepudiation: true }]);
  certificate.sign(privateKey, forge.md.sha256.create());

  const password = randomBytes(24).toString('hex');
  const archive = forge.pkcs12.toPkcs12Asn1(privateKey, certificate, password, { algorithm: 'aes256' });
  return { content: Buffer.from(forge.asn1.toDer(archive).getBytes(), 'binary'), password };
}

/** Writes a new self-signed certificate to `file`, which must not exist. */
export function writeSealCertificate(file: string, commonName: string): { path: string; password: string } {
  const path = resolve(file);
  const { content, password } = createSealCertificate(commonName);
  mkdirSync(dirname(path), { recursive: true });
  writeFileSync(path, content, { flag: 'wx', mode: 0o600 });
  return { path, password };
}

export function readSealCertificate(path: string, password: string): SealCertificate {
  try {
    const content = readFileSync(path);
    // This is Node's only PKCS #12 parser. It reveals a wrong file or password now, and not at the first seal.
    createSecureContext({ pfx: content, passphrase: password });
    return { content, password };
  } catch (error) {
    throw new Error(`Opening the seal certificate ${path} failed`, { cause: error });
  }
}
