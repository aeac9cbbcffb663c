"""Self-signed certificates for the TLS servers that tests run on loopback."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from pathlib import Path

from cryptography import x509
from cryptography.hazmat.primitives import hashes, serialization

from waxwing_server.push.encryption import generate_private_key


@dataclass(frozen=True)
class CertificateFiles:
    certificate_path: Path
    key_path: Path


def create_certificate(hostname, output_directory):
    """A client trusts the result when SSL_CERT_FILE is its `certificate_path`."""
    key = generate_private_key()
    name = x509.Name.from_rfc4514_string(f"CN={hostname}")
    now = datetime.now(UTC)
    certificate = (
        x509.CertificateBuilder()
        .subject_name(name)
        .issuer_name(name)
        .public_key(key.public_key())
        .serial_number(x509.random_serial_number())
        .not_valid_before(now - timedelta(days=1))
        .not_valid_after(now + timedelta(days=1))
        .add_extension(x509.SubjectAlternativeName([x509.DNSName(hostname)]), critical=False)
        .sign(key, hashes.SHA256())
    )
    files = CertificateFiles(output_directory / "certificate.pem", output_directory / "key.pem")
    files.certificate_path.write_bytes(certificate.public_bytes(serialization.Encoding.PEM))
    files.key_path.write_bytes(
        key.private_bytes(
            serialization.Encoding.PEM,
            serialization.PrivateFormat.PKCS8,
            serialization.NoEncryption(),
        )
    )
    return files
