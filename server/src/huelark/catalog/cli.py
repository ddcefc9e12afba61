import typer

retailers_app = typer.Typer(help="Manage retailers.", no_args_is_help=True)
catalog_app = typer.Typer(help="Sync and inspect catalogs.", no_args_is_help=True)
jobs_app = typer.Typer(help="Follow queued jobs.", no_args_is_help=True)
