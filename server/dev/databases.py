"""Creation and removal of the PostgreSQL databases that development and tests use."""

import psycopg
from psycopg import sql
from sqlalchemy import make_url


def connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    url = make_url(database_url).set(drivername="postgresql", database="postgres")
    connection_string = url.render_as_string(hide_password=False)
    return psycopg.connect(connection_string, autocommit=True, connect_timeout=5)


def get_database_name(database_url: str) -> str:
    return str(make_url(database_url).database)


def create_database_if_missing(database_url: str) -> None:
    name = get_database_name(database_url)
    with connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


def drop_database(database_url: str) -> None:
    name = sql.Identifier(get_database_name(database_url))
    with connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))
