"""Every blueprint of the API, by feature."""

from roundcall.accounts.routes import account, authentication
from roundcall.core import health

BLUEPRINTS = [
    health.blueprint,
    # Accounts
    authentication.blueprint,
    account.blueprint,
]
