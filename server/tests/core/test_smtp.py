import email
import email.policy

import pytest
from aiosmtpd.controller import Controller

from daymark.core.errors import ServiceUnavailableError
from daymark.core.smtp import SmtpEmailSender
from dev.ports import find_free_port


class RecordingHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802  # aiosmtpd's hook name
        self.messages.append(
            email.message_from_bytes(envelope.content, policy=email.policy.default)
        )
        return "250 OK"


@pytest.fixture
def smtp_server():
    controller = Controller(RecordingHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    yield controller
    controller.stop()


def create_sender(settings, port, security="none"):
    update = {"smtp_host": "127.0.0.1", "smtp_port": port, "smtp_security": security}
    return SmtpEmailSender(settings.model_copy(update=update))


async def test_email_arrives_with_its_unicode_text(settings, smtp_server):
    await create_sender(settings, smtp_server.port).send("mina@example.com", "행복카페", "José")

    [message] = smtp_server.handler.messages
    assert (message["To"], message["Subject"]) == ("mina@example.com", "행복카페")
    assert message.get_content().strip() == "José"


async def test_line_break_in_a_subject_adds_no_header(settings, smtp_server):
    sender = create_sender(settings, smtp_server.port)

    await sender.send("mina@example.com", "Hello\r\nBcc: other@example.com", "")

    assert smtp_server.handler.messages[0]["Subject"] == "Hello Bcc: other@example.com"


async def test_starttls_never_falls_back_to_plain_text(settings, smtp_server):
    sender = create_sender(settings, smtp_server.port, security="starttls")

    with pytest.raises(ServiceUnavailableError):
        await sender.send("mina@example.com", "Code", "123456")

    assert smtp_server.handler.messages == []


async def test_stopped_server_raises_service_unavailable(settings):
    with pytest.raises(ServiceUnavailableError):
        await create_sender(settings, find_free_port()).send("mina@example.com", "Code", "123456")
