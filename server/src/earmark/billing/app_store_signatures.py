"""Verification of the JWS documents that the App Store signs."""

from base64 import b64decode
from datetime import datetime
from typing import Any

import jwt
from cryptography import x509
from cryptography.exceptions import InvalidSignature
from cryptography.hazmat.primitives.asymmetric.ec import EllipticCurvePublicKey
from pydantic import AwareDatetime, BaseModel

from earmark.billing.stores import InvalidPurchaseError
from earmark.schemas import ApiModel

RECEIPT_SIGNER_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.11.1")
INTERMEDIATE_AUTHORITY_OID = x509.ObjectIdentifier("1.2.840.113635.100.6.2.1")
VERIFICATION_ERRORS = (
    jwt.PyJWTError,
    InvalidSignature,
    x509.ExtensionNotFound,
    TypeError,
    ValueError,
)


class SignatureHeader(BaseModel):
    x5c: tuple[str, str, str]


class SignedDocument(ApiModel):
    signed_date: AwareDatetime


def verify_certificate_chain(
    header: SignatureHeader, root: x509.Certificate, signed_at: datetime
) -> jwt.Key:
    """Return the leaf's key. The header's own root is ignored in favour of `root`."""
    leaf, intermediate = (x509.load_der_x509_certificate(b64decode(der)) for der in header.x5c[:2])
    intermediate.verify_directly_issued_by(root)
    leaf.verify_directly_issued_by(intermediate)
    intermediate.extensions.get_extension_for_oid(INTERMEDIATE_AUTHORITY_OID)
    leaf.extensions.get_extension_for_oid(RECEIPT_SIGNER_OID)
    for certificate in (leaf, intermediate, root):
        if not certificate.not_valid_before_utc <= signed_at <= certificate.not_valid_after_utc:
            raise ValueError(f"a certificate was not valid at signed_at={signed_at}")
    public_key = leaf.public_key()
    if not isinstance(public_key, EllipticCurvePublicKey):
        raise TypeError("the leaf certificate has no elliptic curve key")
    return jwt.Key.load(public_key, "ES256")


def verify_signed_document(document: str, root: x509.Certificate) -> dict[str, Any]:
    try:
        header = SignatureHeader.model_validate(jwt.get_unverified_header(document))
        unverified_claims = jwt.decode(document, options={"verify_signature": False})
        signed_at = SignedDocument.model_validate(unverified_claims).signed_date
        public_key = verify_certificate_chain(header, root, signed_at)
        return jwt.decode(document, public_key, algorithms=["ES256"])
    except VERIFICATION_ERRORS as error:
        raise InvalidPurchaseError(
            f"document is not signed by the App Store: {type(error).__name__}"
        ) from error
