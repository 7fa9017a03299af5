import logging
import smtplib
import ssl
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

from email_validator import validate_email

from hanaseba.errors import ErrorCode, UnavailableError
from hanaseba.settings import SmtpSettings

logger = logging.getLogger(__name__)

# Below the app's 15 s request timeout, so that the learner sees this error instead.
SMTP_TIMEOUT_SECONDS = 8


class Mailer(Protocol):
    def send_mail(self, *, recipient: str, subject: str, body: str) -> None: ...


class SmtpMailer:
    def __init__(self, settings: SmtpSettings) -> None:
        self._settings = settings

    def send_mail(self, *, recipient: str, subject: str, body: str) -> None:
        message = EmailMessage()
        message["From"] = self._settings.smtp_sender
        message["To"] = _encode_domain(recipient)
        message["Subject"] = subject
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=message["From"].addresses[0].domain)
        message.set_content(body)
        try:
            self._deliver_message(message)
        except OSError as error:
            logger.error("SMTP delivery failed with %s", _describe_error(error))
            raise UnavailableError(
                "We couldn't send the e-mail. Please try again shortly.",
                code=ErrorCode.MAIL_UNAVAILABLE,
            ) from None

    def _deliver_message(self, message: EmailMessage) -> None:
        settings = self._settings
        with self._open_connection() as connection:
            if settings.smtp_security == "starttls":
                connection.starttls(context=ssl.create_default_context())
            if settings.smtp_username:
                connection.login(settings.smtp_username, settings.smtp_password.get_secret_value())
            connection.send_message(message)

    def _open_connection(self) -> smtplib.SMTP:
        host, port = self._settings.smtp_host, self._settings.smtp_port
        if self._settings.smtp_security == "tls":
            context = ssl.create_default_context()
            return smtplib.SMTP_SSL(host, port, timeout=SMTP_TIMEOUT_SECONDS, context=context)
        return smtplib.SMTP(host, port, timeout=SMTP_TIMEOUT_SECONDS)


def _encode_domain(address: str) -> str:
    """smtplib sends a non-ASCII address only with SMTPUTF8, which many servers do not support."""
    return validate_email(address, check_deliverability=False).ascii_email or address


def _describe_error(error: OSError) -> str:
    """Leave out the server's reply text, which can contain the recipient's address."""
    name = type(error).__name__
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        [(reply_code, _)] = error.recipients.values()
        return f"{name} {reply_code}"
    if isinstance(error, smtplib.SMTPResponseException):
        return f"{name} {error.smtp_code}"
    return f"{name}: {error}"
