"""Database steps of the development scripts, on the database at DATABASE_URL.

They use the server's driver, so that both read the address in the same way.
"""

import os
import sys

import psycopg
import typer
from psycopg import sql
from psycopg.conninfo import conninfo_to_dict

CONNECT_TIMEOUT_SECONDS = 5

app = typer.Typer()


def connect_database(**overrides: str) -> psycopg.Connection:
    return psycopg.connect(
        os.environ["DATABASE_URL"],
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
        **overrides,
    )


def get_database_name() -> str:
    return str(conninfo_to_dict(os.environ["DATABASE_URL"]).get("dbname", ""))


def execute_on_server(statement: sql.SQL) -> None:
    with connect_database(dbname="postgres") as connection:
        connection.execute(statement.format(sql.Identifier(get_database_name())))


@app.command()
def check_connection() -> None:
    connect_database().close()


@app.command()
def create_if_missing() -> None:
    try:
        check_connection()
    except psycopg.OperationalError:
        execute_on_server(sql.SQL("CREATE DATABASE {}"))


@app.command()
def drop_if_present() -> None:
    # DROP DATABASE WITH (FORCE) fails for a non-superuser while autovacuum runs.
    with connect_database(dbname="postgres") as connection:
        connection.execute(
            "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
            " WHERE datname = %s AND backend_type = 'client backend'",
            [get_database_name()],
        )
    execute_on_server(sql.SQL("DROP DATABASE IF EXISTS {}"))


if __name__ == "__main__":
    try:
        app()
    except psycopg.Error as error:
        cause = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot use PostgreSQL ({cause}). Start it, or set DATABASE_URL in .env to "
            "postgresql://USER:PASSWORD@HOST/huelark with a user that may create databases."
        )
