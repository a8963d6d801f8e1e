from uuid import uuid4

import pytest
from flask import Flask
from flask_migrate import downgrade, upgrade
from sqlalchemy import text

from dev.harness.production_stack import create_throwaway_database
from morrow.app import configure_database
from morrow.database import Base, db

# What `flask db check` does not compare: CHECK expressions, index predicates and enum values.
DEFINITIONS_QUERY = text("""
    SELECT conname || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
    WHERE connamespace = 'public'::regnamespace AND conname NOT LIKE 'alembic%'
    UNION ALL
    SELECT indexdef FROM pg_indexes WHERE schemaname = 'public' AND indexname NOT LIKE 'alembic%'
    UNION ALL
    SELECT concat_ws(' ', enumtypid::regtype, enumsortorder, enumlabel) FROM pg_enum
""")


@pytest.fixture(autouse=True)
def migration_app(settings):
    """An app on a migrated database of its own, because a downgrade would affect other tests."""
    with create_throwaway_database(f"morrow_test_{uuid4().hex[:8]}") as database_url:
        app = Flask(__name__)
        configure_database(app, settings.model_copy(update={"database_url": database_url}))
        with app.app_context():
            upgrade()
            yield app
            db.engine.dispose()


def fetch_definitions():
    with db.engine.connect() as connection:
        return set(connection.scalars(DEFINITIONS_QUERY))


def test_migrations_have_the_tables_and_columns_of_the_models(migration_app):
    result = migration_app.test_cli_runner().invoke(args=["db", "check"])

    assert result.exit_code == 0, result.output


def test_migrations_have_the_constraints_indexes_and_enums_of_the_models():
    migrated_definitions = fetch_definitions()
    downgrade(revision="base")

    Base.metadata.create_all(db.engine)

    assert fetch_definitions() == migrated_definitions


def test_downgrade_drops_every_table_and_enum():
    downgrade(revision="base")

    assert fetch_definitions() == set()
