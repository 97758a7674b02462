"""A certificate chain with the App Store's shape, and documents signed with it."""

from base64 import b64encode
from datetime import UTC, datetime, timedelta

import jwt
from cryptography import x509
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding

START_TIME = datetime.now(UTC)
LEAF_OID = "1.2.840.113635.100.6.11.1"
INTERMEDIATE_OID = "1.2.840.113635.100.6.2.1"
UNRELATED_OID = "1.2.3.4"
DER_NULL = b"\x05\x00"


def get_timestamp_ms(**offset):
    return int((START_TIME + timedelta(**offset)).timestamp() * 1000)


def issue_certificate(name, oid, issuer=None):
    key = ec.generate_private_key(ec.SECP256R1())
    subject = x509.Name.from_rfc4514_string(f"CN={name}")
    issuer_key, issuer_name = (issuer[0], issuer[1].subject) if issuer else (key, subject)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(subject)
        .issuer_name(issuer_name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(START_TIME - timedelta(days=365))
        .not_valid_after(START_TIME + timedelta(days=365))
        .add_extension(x509.UnrecognizedExtension(x509.ObjectIdentifier(oid), DER_NULL), False)
        .sign(issuer_key, hashes.SHA256())
    )
    return key, certificate


class AppStoreSigner:
    def __init__(self, account_id, leaf_oid=LEAF_OID, intermediate_oid=INTERMEDIATE_OID):
        root = issue_certificate("Root", UNRELATED_OID)
        intermediate = issue_certificate("Intermediate", intermediate_oid, root)
        leaf = issue_certificate("Leaf", leaf_oid, intermediate)
        self.account_id = account_id
        self.key = jwt.Key.load(leaf[0], "ES256")
        self.root_certificate = root[1]
        self.x5c = [
            b64encode(certificate.public_bytes(Encoding.DER)).decode()
            for _, certificate in (leaf, intermediate, root)
        ]

    def sign_document(self, claims):
        claims = {"signedDate": get_timestamp_ms()} | claims
        return jwt.encode(claims, self.key, "ES256", headers={"x5c": self.x5c})

    def sign_transaction(self, **claims):
        defaults = {
            "bundleId": "com.earmark.app",
            "environment": "Production",
            "originalTransactionId": "1000",
            "productId": "com.earmark.app.plus.monthly",
            "purchaseDate": get_timestamp_ms(),
            "expiresDate": get_timestamp_ms(days=30),
            "appAccountToken": str(self.account_id),
        }
        return self.sign_document(defaults | claims)

    def sign_notification(self, renewal=None, **claims):
        """The notification is signed a minute after the default transaction."""
        data = {
            "signedTransactionInfo": self.sign_transaction(
                **{"signedDate": get_timestamp_ms(minutes=1)} | claims
            ),
            "signedRenewalInfo": self.sign_document({"autoRenewStatus": 1} | (renewal or {})),
        }
        return {"signedPayload": self.sign_document({"data": data})}
