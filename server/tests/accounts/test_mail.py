import socket
from email import message_from_bytes

import pytest
from aiosmtpd.controller import Controller

from hanaseba.accounts.mail import SmtpMailer
from hanaseba.errors import UnavailableError
from hanaseba.settings import SmtpSettings


class Inbox:
    def __init__(self):
        self.messages = []

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == "unknown@example.com":
            return f"550 {address} has no mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content))
        return "250 OK"


@pytest.fixture
def smtp_server():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    controller = Controller(Inbox(), hostname="127.0.0.1", port=port, enable_SMTPUTF8=False)
    controller.start()
    yield controller
    controller.stop()


def send_mail(port, security, recipient="sam@example.com"):
    settings = SmtpSettings(
        smtp_host="127.0.0.1",
        smtp_port=port,
        smtp_security=security,
        smtp_sender="Hanaseba <codes@example.com>",
    )
    SmtpMailer(settings).send_mail(recipient=recipient, subject="Code", body="123456")


def test_mail_reaches_an_smtp_server(smtp_server):
    send_mail(smtp_server.port, "none")
    [message] = smtp_server.handler.messages
    assert (message["To"], message.get_payload().strip()) == ("sam@example.com", "123456")


def test_server_without_starttls_gives_a_clear_error(smtp_server):
    with pytest.raises(UnavailableError, match="We couldn't send the e-mail"):
        send_mail(smtp_server.port, "starttls")


def test_international_domain_reaches_a_server_without_smtputf8(smtp_server):
    send_mail(smtp_server.port, "none", recipient="sam@例え.jp")
    assert smtp_server.handler.messages[0]["To"] == "sam@xn--r8jz45g.jp"


def test_refusal_is_logged_with_its_reply_code_and_no_address(smtp_server, caplog):
    with pytest.raises(UnavailableError):
        send_mail(smtp_server.port, "none", recipient="unknown@example.com")
    assert caplog.messages == ["SMTP delivery failed with SMTPRecipientsRefused 550"]
