import { generateKeyPairSync, sign } from 'node:crypto';

import { AsnConvert, OctetString } from '@peculiar/asn1-schema';
import * as x509 from '@peculiar/asn1-x509';

const COMMON_NAME_OID = '2.5.4.3';
const ECDSA_WITH_SHA256 = new x509.AlgorithmIdentifier({ algorithm: '1.2.840.10045.4.3.2' });
const DER_NULL = Uint8Array.of(5, 0);

function createName(commonName) {
    const attribute = new x509.AttributeTypeAndValue({
        type: COMMON_NAME_OID,
        value: new x509.AttributeValue({ utf8String: commonName }),
    });
    return new x509.Name([new x509.RelativeDistinguishedName([attribute])]);
}

function createExtension(extnID, value) {
    return new x509.Extension({ extnID, extnValue: new OctetString(value) });
}

/** Self-signed if `issuer` is absent. */
function createCertificate({
    commonName,
    issuer,
    isCa,
    oids = [],
    validFrom = '2026-01-01',
    validTo = '2029-01-01',
}) {
    const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const basicConstraints = AsnConvert.serialize(new x509.BasicConstraints({ cA: isCa }));
    const tbsCertificate = new x509.TBSCertificate({
        version: x509.Version.v3,
        serialNumber: Uint8Array.of(1).buffer,
        signature: ECDSA_WITH_SHA256,
        issuer: createName(issuer?.commonName ?? commonName),
        validity: new x509.Validity({
            notBefore: new Date(validFrom),
            notAfter: new Date(validTo),
        }),
        subject: createName(commonName),
        subjectPublicKeyInfo: AsnConvert.parse(
            publicKey.export({ type: 'spki', format: 'der' }),
            x509.SubjectPublicKeyInfo,
        ),
        extensions: new x509.Extensions([
            createExtension(x509.id_ce_basicConstraints, basicConstraints),
            ...oids.map((oid) => createExtension(oid, DER_NULL)),
        ]),
    });
    const tbsBytes = Buffer.from(AsnConvert.serialize(tbsCertificate));
    const signature = sign('sha256', tbsBytes, issuer?.privateKey ?? privateKey);
    const certificate = new x509.Certificate({
        tbsCertificate,
        signatureAlgorithm: ECDSA_WITH_SHA256,
        signatureValue: Uint8Array.from(signature).buffer,
    });
    const base64Der = Buffer.from(AsnConvert.serialize(certificate)).toString('base64');
    return { commonName, privateKey, base64Der };
}

/** A chain with the structure and marker extensions of the App Store's. */
export function createCertificateChain(overrides = {}) {
    const root = createCertificate({ commonName: 'Root', isCa: true, ...overrides.root });
    const intermediate = createCertificate({
        commonName: 'Intermediate',
        issuer: root,
        isCa: true,
        oids: ['1.2.840.113635.100.6.2.1'],
        ...overrides.intermediate,
    });
    const leaf = createCertificate({
        commonName: 'Leaf',
        issuer: intermediate,
        isCa: false,
        oids: ['1.2.840.113635.100.6.11.1'],
        ...overrides.leaf,
    });
    return { leaf, intermediate, root };
}
