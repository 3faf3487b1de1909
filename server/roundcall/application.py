import os
from collections.abc import Mapping
from importlib import import_module
from pathlib import Path

from flask import Flask, Response
from flask_compress import Compress
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from roundcall import sockets  # noqa: F401 (registers the Socket.IO handlers)
from roundcall.accounts.operations.provider_sign_in import initialize_provider
from roundcall.blueprints import BLUEPRINTS
from roundcall.core.api import BEARER_SECURITY_SCHEME, Api
from roundcall.core.configuration import load_configuration
from roundcall.core.database import db
from roundcall.core.error_handlers import register_error_handlers
from roundcall.core.json_provider import JsonProvider
from roundcall.core.mail import mail
from roundcall.core.rate_limits import limiter
from roundcall.core.realtime import initialize_realtime

PACKAGE_DIRECTORY = Path(__file__).parent


def import_models() -> None:
    """Register every feature's tables, which Alembic compares with the database."""
    for path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        import_module(f"roundcall.{path.parent.name}.models")


def add_default_headers(response: Response) -> Response:
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.headers.setdefault("Cache-Control", "no-store")
    return response


def create_app(
    environment: Mapping[str, str] = os.environ, socket_async_mode: str = "threading"
) -> Flask:
    """`socket_async_mode` is "gevent" under gunicorn, whose workers are monkey-patched."""
    app = Flask("roundcall", static_folder=None)
    app.json = JsonProvider(app)
    app.config.update(load_configuration(environment))
    app.wsgi_app = ProxyFix(  # type: ignore[method-assign]
        app.wsgi_app, x_for=app.config["TRUSTED_PROXY_COUNT"], x_proto=0
    )

    import_models()
    db.init_app(app)
    Migrate(app, db, str(PACKAGE_DIRECTORY.parent / "migrations"), render_as_batch=False)
    Compress(app)
    JWTManager(app)
    limiter.init_app(app)
    mail.init_app(app)
    initialize_provider(app)
    initialize_realtime(app, socket_async_mode)

    api = Api(app)
    api.spec.components.security_scheme("bearer", BEARER_SECURITY_SCHEME)
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
    register_error_handlers(app)
    app.after_request(add_default_headers)
    return app
