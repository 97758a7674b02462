import re
from contextlib import contextmanager

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from earmark.auth.mail import SmtpMailer
from tests.support.clients import get_error
from tests.support.processes import find_free_port

EMAIL = "student@example.com"
REJECTED_EMAIL = "unknown@example.com"


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address == REJECTED_EMAIL:
            return "550 No such mailbox"
        envelope.rcpt_tos.append(address)
        return "250 OK"


@contextmanager
def run_smtp_server(port):
    controller = Controller(
        RecordingHandler(), hostname="127.0.0.1", port=port, ready_timeout=60, enable_SMTPUTF8=False
    )
    controller.start()
    try:
        yield controller.handler.messages
    finally:
        controller.stop()


@pytest.fixture
def smtp_port(replace_settings, replace_services):
    port = find_free_port()
    replace_services(mailer=SmtpMailer(replace_settings(smtp_port=port)))
    return port


async def request_code(client, email=EMAIL):
    return await client.post("/auth/request-code", json={"email": email})


async def test_emailed_code_signs_in(anonymous_client, smtp_port):
    with run_smtp_server(smtp_port) as messages:
        await request_code(anonymous_client)
    [code] = re.findall(r"\d{6}", messages[0].get_payload())

    response = await anonymous_client.post(
        "/auth/verify", json={"email": EMAIL, "code": code, "birthYear": 2000, "timezone": "UTC"}
    )

    assert (messages[0]["To"], response.status_code) == (EMAIL, 200)


async def test_smtp_outage_gives_mail_unavailable(anonymous_client, smtp_port):
    assert get_error(await request_code(anonymous_client)) == (503, "mail_unavailable")


async def test_retries_during_smtp_outage_do_not_block_sign_in_after_it(
    anonymous_client, smtp_port
):
    for _ in range(10):
        await request_code(anonymous_client)

    with run_smtp_server(smtp_port) as messages:
        await request_code(anonymous_client)

    assert len(messages) == 1


@pytest.mark.parametrize("email", [REJECTED_EMAIL, "zoë@example.com"])
async def test_undeliverable_address_gives_email_rejected(anonymous_client, smtp_port, email):
    with run_smtp_server(smtp_port):
        response = await request_code(anonymous_client, email)

    assert get_error(response) == (422, "email_rejected")


async def test_starttls_setting_never_falls_back_to_plain_text(
    anonymous_client, smtp_port, replace_settings, replace_services
):
    replace_services(mailer=SmtpMailer(replace_settings(smtp_security="starttls")))

    with run_smtp_server(smtp_port) as messages:
        response = await request_code(anonymous_client)

    assert (response.status_code, messages) == (503, [])
