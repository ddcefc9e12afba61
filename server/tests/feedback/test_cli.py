import pytest
from typer.testing import CliRunner

from huelark.cli import app


def run_list_command(*arguments):
    # With color on, the runner passes escape sequences through as a terminal would receive them.
    result = CliRunner().invoke(app, ["feedback", "list", *arguments], color=True)
    assert result.exit_code == 0, result.output
    return result.output


def test_list_prints_the_newest_entry_first(store_feedback):
    store_feedback("a", "Older")
    store_feedback("b", "Newer")

    output = run_list_command()

    assert output.index("Newer") < output.index("Older")


def test_limit_omits_older_entries(store_feedback):
    store_feedback("a", "Older")
    store_feedback("b", "Newer")

    assert run_list_command("--limit", "1").splitlines()[1:] == ["    Newer"]


def test_list_says_when_there_is_no_feedback(committing_session):
    assert run_list_command() == "No feedback yet.\n"


@pytest.mark.parametrize(
    ("text", "expected_lines"),
    [
        ("\x1b[2Jcleared\x9b", [r"    \x1b[2Jcleared\x9b"]),
        ("shown\rhidden", [r"    shown\rhidden"]),
        ("a\u202eb", [r"    a\u202eb"]),
        ("[bold]é[/red] 👩\u200d🎨", ["    [bold]é[/red] 👩\u200d🎨"]),
        ("one\r\ntwo", ["    one", "    two"]),
    ],
)
def test_list_prints_text_literally(store_feedback, text, expected_lines):
    store_feedback("literal", text)

    assert run_list_command().splitlines()[1:] == expected_lines
