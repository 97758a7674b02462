from dataclasses import dataclass
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib
import structlog

from earmark.auth.codes import CODE_LIFETIME_MINUTES
from earmark.errors import ApiError, ErrorCode
from earmark.settings import ApiSettings

SMTP_TIMEOUT_SECONDS = 10

logger = structlog.get_logger()


class Mailer(Protocol):
    async def send_sign_in_code(self, email: str, code: str) -> None: ...


@dataclass(frozen=True)
class SmtpMailer:
    settings: ApiSettings

    async def send_sign_in_code(self, email: str, code: str) -> None:
        password = self.settings.smtp_password
        try:
            await aiosmtplib.send(
                self._build_message(email, code),
                hostname=self.settings.smtp_host,
                port=self.settings.smtp_port,
                username=self.settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=self.settings.smtp_security == "tls",
                start_tls=self.settings.smtp_security == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPRecipientsRefused, aiosmtplib.SMTPNotSupported) as error:
            # SMTPNotSupported means a non-ASCII address and a server without SMTPUTF8.
            raise ApiError(ErrorCode.EMAIL_REJECTED, "SMTP server refused email") from error
        except (aiosmtplib.SMTPException, OSError) as error:
            logger.exception("smtp_delivery_failed")
            raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "SMTP delivery failed") from error

    def _build_message(self, email: str, code: str) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self.settings.mail_sender
        message["To"] = email
        message["Subject"] = f"{code} is your Earmark code"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=self.settings.public_url.host)
        message.set_content(
            f"Your Earmark sign-in code is {code}.\n\n"
            f"It works once, for {CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        )
        return message
