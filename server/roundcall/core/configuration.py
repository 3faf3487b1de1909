"""Builds the Flask configuration from environment variables."""

from collections.abc import Mapping
from datetime import timedelta
from pathlib import Path
from typing import Any

import jwt
from sqlalchemy import make_url

REQUIRED_VARIABLES = (
    "DATABASE_URL",
    "REDIS_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "UPLOAD_DIRECTORY",
    "MAIL_SERVER",
    "MAIL_PORT",
    "MAIL_DEFAULT_SENDER",
    "OPERATOR_EMAIL",
)
OIDC_VARIABLES = ("OIDC_ISSUER", "OIDC_CLIENT_ID", "OIDC_CLIENT_SECRET", "OIDC_PROVIDER_NAME")
MAIL_SECURITY_MODES = ("none", "starttls", "tls")
URL_PREFIXES_BY_VARIABLE = {
    "DATABASE_URL": ("postgresql://", "postgresql+psycopg://"),
    "REDIS_URL": ("redis://", "rediss://"),
    "PUBLIC_URL": ("https://", "http://"),
}

MAX_JSON_BODY_BYTES = 256 * 1024
REDIS_TIMEOUT_SECONDS = 0.5
# Each side detects a vanished host within about 30 s. With the system's default of 2 hours, the
# locks of a transaction on that host would block its event for as long.
DATABASE_CONNECTION_ARGUMENTS = {
    "connect_timeout": 5,
    "keepalives_idle": 15,
    "keepalives_interval": 5,
    "keepalives_count": 3,
    "tcp_user_timeout": 30_000,
    "options": (
        "-c timezone=UTC -c tcp_keepalives_idle=15 -c tcp_keepalives_interval=5"
        " -c tcp_keepalives_count=3 -c tcp_user_timeout=30000"
        # Queries are short and read through indexes. JIT compilation and parallel workers cost
        # more than they save, and the default page cost assumes a spinning disk.
        " -c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1"
    ),
}


class ConfigurationError(Exception):
    """An environment variable is missing or invalid."""


def require_variables(environment: Mapping[str, str], names: tuple[str, ...]) -> dict[str, str]:
    missing_names = [name for name in names if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}")
    return {name: environment[name] for name in names}


def validate_urls(variables: Mapping[str, str]) -> None:
    for name, prefixes in URL_PREFIXES_BY_VARIABLE.items():
        # The message omits the value, which can hold a password.
        if not variables[name].startswith(prefixes):
            raise ConfigurationError(f"{name} must start with {' or '.join(prefixes)}")


def parse_integer(environment: Mapping[str, str], name: str) -> int:
    """Return 0 when the variable is not set."""
    value = environment.get(name) or "0"
    if not value.strip().isdecimal():
        raise ConfigurationError(f"{name} must be a non-negative integer, not {value!r}")
    return int(value)


def load_mail_configuration(environment: Mapping[str, str]) -> dict[str, Any]:
    username = environment.get("MAIL_USERNAME")
    # Credentials never travel in cleartext unless the operator sets MAIL_SECURITY=none.
    security_mode = environment.get("MAIL_SECURITY") or ("starttls" if username else "none")
    if security_mode not in MAIL_SECURITY_MODES:
        raise ConfigurationError(
            f"MAIL_SECURITY must be one of {MAIL_SECURITY_MODES}, not {security_mode!r}"
        )
    return {
        "MAIL_PORT": parse_integer(environment, "MAIL_PORT"),
        "MAIL_USERNAME": username,
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD"),
        "MAIL_USE_TLS": security_mode == "starttls",
        "MAIL_USE_SSL": security_mode == "tls",
    }


def load_configuration(environment: Mapping[str, str]) -> dict[str, Any]:
    """Return the Flask configuration, or raise ConfigurationError naming the variable."""
    variables = require_variables(environment, REQUIRED_VARIABLES)
    validate_urls(variables)
    if any(environment.get(name) for name in OIDC_VARIABLES):
        variables |= require_variables(environment, OIDC_VARIABLES)
    # Deployments that share a Redis server are kept apart by their database name.
    redis_namespace = f"roundcall:{make_url(variables['DATABASE_URL']).database}"
    return {
        **variables,
        **load_mail_configuration(environment),
        "PUBLIC_URL": variables["PUBLIC_URL"].rstrip("/"),
        "UPLOAD_DIRECTORY": Path(variables["UPLOAD_DIRECTORY"]).resolve(),
        "TRUSTED_PROXY_COUNT": parse_integer(environment, "TRUSTED_PROXY_COUNT"),
        "REDIS_NAMESPACE": redis_namespace,
        "MAX_CONTENT_LENGTH": MAX_JSON_BODY_BYTES,
        "SQLALCHEMY_DATABASE_URI": variables["DATABASE_URL"],
        "SQLALCHEMY_ENGINE_OPTIONS": {
            "pool_size": 10,
            "max_overflow": 0,
            "pool_pre_ping": True,
            # The most recently used connection has the statements prepared and its caches warm.
            "pool_use_lifo": True,
            # Keeps email addresses and message bodies out of logged exceptions.
            "hide_parameters": True,
            "connect_args": DATABASE_CONNECTION_ARGUMENTS,
        },
        "JWT_SECRET_KEY": jwt.Key.from_secret(variables["SECRET_KEY"], "HS256"),
        "JWT_ACCESS_TOKEN_EXPIRES": timedelta(hours=1),
        "JWT_REFRESH_TOKEN_EXPIRES": timedelta(days=90),
        # Tokens never travel in cookies, and each unused claim slows every request's check.
        "JWT_COOKIE_CSRF_PROTECT": False,
        "JWT_ENCODE_NBF": False,
        "COMPRESS_ALGORITHM": "gzip",
        "COMPRESS_LEVEL": 1,
        "COMPRESS_MIN_SIZE": 2048,
        "COMPRESS_STREAMS": False,
        "RATELIMIT_STORAGE_URI": variables["REDIS_URL"],
        "RATELIMIT_STORAGE_OPTIONS": {
            "key_prefix": f"{redis_namespace}:limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
        "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
        # Only the first failing request falls back. Those concurrent with it would answer 500.
        "RATELIMIT_SWALLOW_ERRORS": True,
        "API_TITLE": "Roundcall API",
        "API_VERSION": "1",
        "OPENAPI_VERSION": "3.0.3",
    }
