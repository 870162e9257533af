import { generate as generateCertificate } from 'selfsigned';

const IP_ADDRESS_NAME_TYPE = 7;

/** Returns a self-signed certificate for 127.0.0.1 and its private key, in PEM format. */
export async function generateLoopbackCertificate(): Promise<{ key: string; cert: string }> {
  const { private: key, cert } = await generateCertificate(undefined, {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [
      { name: 'subjectAltName', altNames: [{ type: IP_ADDRESS_NAME_TYPE, ip: '127.0.0.1' }] },
    ],
  });
  return { key, cert };
}
