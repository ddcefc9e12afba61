import email
import email.policy
from concurrent.futures import ThreadPoolExecutor
from contextlib import ExitStack

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.smtp import AuthResult

from huelark.feedback import tasks
from tests.api_server import STARTUP_TIMEOUT_SECONDS, find_free_port

OPERATOR_ADDRESS = "team@huelark.example"


class RecordingHandler:
    """Accepts every message that does not contain "spam"."""

    def __init__(self):
        self.messages = []
        self.recipients = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if b"spam" in envelope.content:
            return "554 Rejected"
        self.messages.append(email.message_from_bytes(envelope.content, policy=email.policy.SMTP))
        self.recipients += envelope.rcpt_tos
        return "250 OK"

    def get_first_lines(self):
        return [message.get_content().splitlines()[0] for message in self.messages]


@pytest.fixture
def smtp_port(override_settings):
    port = find_free_port()
    override_settings(smtp_url=f"smtp://127.0.0.1:{port}", feedback_email=OPERATOR_ADDRESS)
    return port


@pytest.fixture
def start_smtp_server(smtp_port):
    with ExitStack() as cleanup:

        def start_controller(**options):
            controller = Controller(
                RecordingHandler(),
                "127.0.0.1",
                smtp_port,
                ready_timeout=STARTUP_TIMEOUT_SECONDS,
                **options,
            )
            controller.start()
            cleanup.callback(controller.stop)
            return controller.handler

        yield start_controller


@pytest.fixture
def inbox(start_smtp_server):
    return start_smtp_server()


def test_pending_feedback_is_mailed_oldest_first(store_feedback, inbox):
    store_feedback("b", "Première 🎨")
    store_feedback("a", "Second")

    tasks.send_pending_feedback()

    assert inbox.get_first_lines() == ["Première 🎨", "Second"]


def test_feedback_is_mailed_once(store_feedback, inbox):
    store_feedback("once")

    tasks.send_pending_feedback()
    tasks.send_pending_feedback()

    assert len(inbox.messages) == 1


def test_concurrent_runs_mail_each_entry_once(store_feedback, inbox):
    texts = [f"Entry {index}" for index in range(9)]
    for index, text in enumerate(texts):
        store_feedback(str(index), text)

    with ThreadPoolExecutor() as executor:
        for future in [executor.submit(tasks.send_pending_feedback) for _ in range(3)]:
            future.result()

    assert sorted(inbox.get_first_lines()) == texts


def test_feedback_is_mailed_after_an_smtp_outage(store_feedback, start_smtp_server):
    store_feedback("delayed", "Still here")
    tasks.send_pending_feedback()
    inbox = start_smtp_server()

    tasks.send_pending_feedback()

    assert inbox.get_first_lines() == ["Still here"]


def test_feedback_submitted_without_a_broker_is_mailed(
    committing_client, committing_session, inbox
):
    committing_client.post("/feedback", json={"id": "no-broker", "text": "REDIS_URL is unset"})

    tasks.send_pending_feedback()

    assert inbox.get_first_lines() == ["REDIS_URL is unset"]


def test_feedback_stays_pending_until_mail_is_configured(store_feedback, inbox, override_settings):
    store_feedback("early", "Sent early")
    override_settings(feedback_email="")
    tasks.send_pending_feedback()
    override_settings(feedback_email=OPERATOR_ADDRESS)

    tasks.send_pending_feedback()

    assert inbox.get_first_lines() == ["Sent early"]


def test_rejected_message_does_not_block_the_next(store_feedback, inbox):
    store_feedback("rejected", "spam")
    store_feedback("accepted", "Useful")

    tasks.send_pending_feedback()

    assert inbox.get_first_lines() == ["Useful"]


def test_rejected_message_has_lower_priority_in_later_runs(store_feedback, inbox, monkeypatch):
    monkeypatch.setattr(tasks, "MAX_MESSAGES_PER_RUN", 1)
    store_feedback("rejected", "spam")
    store_feedback("accepted", "Useful")

    tasks.send_pending_feedback()
    tasks.send_pending_feedback()

    assert inbox.get_first_lines() == ["Useful"]


def test_client_input_reaches_no_header(store_feedback, inbox):
    store_feedback("intruder", "Hi\r\nBcc: intruder@other.example\r\n.\r\nSubject: intruder")

    tasks.send_pending_feedback()

    [message] = inbox.messages
    assert inbox.recipients == [OPERATOR_ADDRESS]
    assert not [value for value in message.values() if "intruder" in value]
    assert "Subject: intruder" in message.get_content()


@pytest.mark.filterwarnings("ignore:Requiring AUTH while not requiring TLS")
def test_credentials_in_the_url_are_used_to_log_in(
    store_feedback, start_smtp_server, smtp_port, override_settings
):
    inbox = start_smtp_server(
        auth_required=True,
        auth_require_tls=False,
        authenticator=lambda *args: AuthResult(success=args[-1] == (b"mailer", b"p@ss")),
    )
    override_settings(smtp_url=f"smtp://mailer:p%40ss@127.0.0.1:{smtp_port}")
    store_feedback("authenticated")

    tasks.send_pending_feedback()

    assert len(inbox.messages) == 1
