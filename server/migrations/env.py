"""Runs Alembic against the Flask application's engine."""

from logging.config import fileConfig

from alembic import context
from flask import current_app

from roundcall.core.database import db

fileConfig(context.config.config_file_name, disable_existing_loggers=False)

with db.engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=db.metadata,
        **current_app.extensions["migrate"].configure_args,
    )
    with context.begin_transaction():
        context.run_migrations()
