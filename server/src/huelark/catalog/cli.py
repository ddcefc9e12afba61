"""The `huelark retailers`, `huelark catalog` and `huelark jobs` commands."""

import typer

from huelark.catalog.commands import inspection, jobs, retailers

retailers_app = typer.Typer(help="Manage retailers.", no_args_is_help=True)
retailers_app.command("add")(retailers.add_retailer)
retailers_app.command("update")(retailers.update_retailer)
retailers_app.command("list")(retailers.list_retailers)
retailers_app.command("remove")(retailers.remove_retailer)

catalog_app = typer.Typer(help="Sync and inspect catalogs.", no_args_is_help=True)
catalog_app.command("sync")(jobs.sync_catalog)
catalog_app.command("check")(inspection.check_feed)
catalog_app.command("extract-color")(inspection.extract_colors)

jobs_app = typer.Typer(help="Follow queued jobs.", no_args_is_help=True)
jobs_app.command("watch")(jobs.watch_job)
