"""Fixtures for the Flask application and its database."""

import os
import secrets
import shutil

import flask_migrate
import psycopg
import pytest
from sqlalchemy import make_url, text

from roundcall import create_app
from roundcall.core.database import db
from roundcall.core.rate_limits import limiter

ADMIN_DATABASE_URL = os.environ.get("TEST_DATABASE_URL", "postgresql://postgres@127.0.0.1/postgres")
REDIS_URL = os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/0")


@pytest.fixture(scope="session")
def database_url():
    name = f"roundcall_test_{secrets.token_hex(4)}"
    with psycopg.connect(ADMIN_DATABASE_URL, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name} ENCODING 'UTF8' TEMPLATE template0")
    yield make_url(ADMIN_DATABASE_URL).set(database=name).render_as_string(hide_password=False)
    with psycopg.connect(ADMIN_DATABASE_URL, autocommit=True) as connection:
        connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.fixture(scope="session")
def environment(database_url, smtp_server, tmp_path_factory):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": REDIS_URL,
        "SECRET_KEY": secrets.token_hex(32),
        "PUBLIC_URL": "https://roundcall.example",
        "UPLOAD_DIRECTORY": str(tmp_path_factory.mktemp("uploads")),
        "MAIL_SERVER": smtp_server.hostname,
        "MAIL_PORT": str(smtp_server.port),
        "MAIL_DEFAULT_SENDER": "Roundcall <no-reply@roundcall.example>",
        "OPERATOR_EMAIL": "operator@roundcall.example",
    }


@pytest.fixture(scope="session")
def migrated_app(environment):
    app = create_app(environment)
    app.config["PROPAGATE_EXCEPTIONS"] = True
    with app.app_context():
        flask_migrate.upgrade()
    return app


@pytest.fixture
def app(migrated_app):
    """The application with its context pushed, empty tables and unused rate limits."""
    limiter.reset()
    with migrated_app.app_context():
        yield migrated_app
        db.session.rollback()
        tables = reversed(db.metadata.sorted_tables)
        db.session.execute(text("; ".join(f"DELETE FROM {table.name}" for table in tables)))
        db.session.commit()
    shutil.rmtree(migrated_app.config["UPLOAD_DIRECTORY"], ignore_errors=True)
