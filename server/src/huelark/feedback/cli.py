import typer

feedback_app = typer.Typer(help="Read feedback.", no_args_is_help=True)
