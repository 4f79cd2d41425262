import { type KeyObject, X509Certificate } from 'node:crypto';

import { AsnConvert } from '@peculiar/asn1-schema';
import { Certificate } from '@peculiar/asn1-x509';

// Apple's root also certifies developers' keys. Only the App Store's chain has both extensions.
const RECEIPT_SIGNING_OID = '1.2.840.113635.100.6.11.1';
const WWDR_INTERMEDIATE_OID = '1.2.840.113635.100.6.2.1';

const CHAIN_LENGTH = 3;

export function parseCertificate(base64Der: string): X509Certificate {
    return new X509Certificate(Buffer.from(base64Der, 'base64'));
}

function assertIssuer(certificate: X509Certificate, issuer: X509Certificate): void {
    if (!issuer.ca || !certificate.checkIssued(issuer) || !certificate.verify(issuer.publicKey)) {
        throw new Error(`certificate ${certificate.subject} is not issued by CA ${issuer.subject}`);
    }
}

/** X509Certificate does not expose custom extensions. */
function assertExtension(certificate: X509Certificate, oid: string): void {
    const { extensions } = AsnConvert.parse(certificate.raw, Certificate).tbsCertificate;
    if (!extensions?.some(({ extnID }) => extnID === oid)) {
        throw new Error(`certificate ${certificate.subject} lacks extension ${oid}`);
    }
}

function assertValidity({ subject, validFrom, validTo }: X509Certificate, timeMs: number): void {
    const isValid = Date.parse(validFrom) <= timeMs && timeMs <= Date.parse(validTo);
    if (!isValid) throw new Error(`certificate ${subject} is not valid at signedDate ${timeMs}`);
}

/** Returns the leaf's public key. The root in `x5c` is untrusted; `root` is used instead. */
export function verifyCertificateChain(
    x5c: string[],
    root: X509Certificate,
    signedDate: number,
): KeyObject {
    if (x5c.length !== CHAIN_LENGTH) {
        throw new Error(`x5c must have ${CHAIN_LENGTH} certificates, received ${x5c.length}`);
    }
    const [leaf, intermediate] = x5c.map(parseCertificate);

    assertIssuer(intermediate, root);
    assertIssuer(leaf, intermediate);
    assertExtension(intermediate, WWDR_INTERMEDIATE_OID);
    assertExtension(leaf, RECEIPT_SIGNING_OID);
    for (const certificate of [leaf, intermediate, root]) assertValidity(certificate, signedDate);
    return leaf.publicKey;
}
