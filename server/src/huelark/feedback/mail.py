"""Composes and sends the mail that tells the operator about one piece of feedback."""

import asyncio
import hashlib
from dataclasses import dataclass, field
from email.message import EmailMessage
from email.utils import parseaddr
from urllib.parse import unquote, urlsplit

import aiosmtplib

from huelark.feedback.models import Feedback

SMTP_TIMEOUT_SECONDS = 20

_DEFAULT_PORTS = {"smtp": 587, "smtps": 465}
_LOOPBACK_HOSTNAMES = ("localhost", "127.0.0.1", "::1")


@dataclass(frozen=True)
class SmtpServer:
    hostname: str
    port: int
    uses_implicit_tls: bool
    username: str | None
    password: str | None = field(repr=False)

    @property
    def requires_starttls(self) -> bool:
        """Whether a plain connection would put the password on the network."""
        is_remote = self.hostname not in _LOOPBACK_HOSTNAMES
        return self.password is not None and is_remote and not self.uses_implicit_tls


def parse_smtp_url(smtp_url: str) -> SmtpServer:
    # The message omits the value, which can hold a password.
    message = "SMTP_URL must have the form smtp[s]://[user:password@]host[:port], percent-encoded"
    try:
        url = urlsplit(smtp_url)
        port = url.port
    except ValueError:
        raise ValueError(message) from None
    if url.scheme not in _DEFAULT_PORTS or not url.hostname:
        raise ValueError(message)
    return SmtpServer(
        hostname=url.hostname,
        port=port or _DEFAULT_PORTS[url.scheme],
        uses_implicit_tls=url.scheme == "smtps",
        username=url.username and unquote(url.username),
        password=url.password and unquote(url.password),
    )


def create_message(feedback: Feedback, address: str) -> EmailMessage:
    """Build a mail from and to `address`. What the client sent appears only in the body."""
    # A worker that dies between sending and committing sends again; mail clients drop the
    # duplicate because its Message-ID is the same.
    id_digest = hashlib.sha256(feedback.id.encode()).hexdigest()[:32]
    domain = parseaddr(address)[1].rpartition("@")[2]
    message = EmailMessage()
    message["From"] = address
    message["To"] = address
    message["Subject"] = "Huelark feedback"
    message["Date"] = feedback.created_at
    message["Message-ID"] = f"<{id_digest}@{domain}>"
    message["Auto-Submitted"] = "auto-generated"
    message.set_content(f"{feedback.text}\n\nFeedback id: {feedback.id}\n", cte="quoted-printable")
    return message


def send_message(message: EmailMessage, server: SmtpServer) -> None:
    asyncio.run(
        aiosmtplib.send(
            message,
            hostname=server.hostname,
            port=server.port,
            username=server.username,
            password=server.password,
            use_tls=server.uses_implicit_tls,
            # None upgrades the connection if the server offers STARTTLS.
            start_tls=True if server.requires_starttls else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    )
