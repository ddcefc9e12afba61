"""The `huelark` operator command."""

import typer

from huelark.catalog.cli import catalog_app, jobs_app, retailers_app
from huelark.feedback.cli import feedback_app

app = typer.Typer(
    help="Operate a Huelark server.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(retailers_app, name="retailers")
app.add_typer(catalog_app, name="catalog")
app.add_typer(jobs_app, name="jobs")
app.add_typer(feedback_app, name="feedback")
