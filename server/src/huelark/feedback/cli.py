"""`huelark feedback`."""

import textwrap
import unicodedata
from datetime import UTC
from typing import Annotated

import typer

from huelark.database import create_session
from huelark.feedback.models import Feedback
from huelark.feedback.repository import list_newest_feedback

feedback_app = typer.Typer(help="Read feedback.", no_args_is_help=True)

_BIDIRECTIONAL_CONTROLS = frozenset("\u202a\u202b\u202c\u202d\u202e\u2066\u2067\u2068\u2069")


@feedback_app.command("list")
def list_feedback(
    limit: Annotated[int, typer.Option(min=1, help="The most entries to print.")] = 100,
) -> None:
    """Print what people sent, newest first."""
    with create_session() as session:
        entries = list_newest_feedback(session, limit)
    typer.echo("\n\n".join(map(_format_entry, entries)) or "No feedback yet.")


def _format_entry(feedback: Feedback) -> str:
    received_at = feedback.created_at.astimezone(UTC)
    status = "mailed" if feedback.mailed_at else "not mailed"
    text = "".join(map(_escape_control_character, feedback.text.replace("\r\n", "\n")))
    # The indent keeps a line of text from passing as the heading of another entry.
    body = textwrap.indent(text, "    ")
    return f"{received_at:%Y-%m-%d %H:%M} UTC  {feedback.id}  {status}\n{body}"


def _escape_control_character(character: str) -> str:
    """Escape a character that a terminal would act on, such as the start of an ANSI sequence."""
    is_control = unicodedata.category(character) == "Cc" or character in _BIDIRECTIONAL_CONTROLS
    if is_control and character not in "\n\t":
        return character.encode("unicode_escape").decode()
    return character
