"""Every blueprint of the API, by feature."""

from roundcall.accounts.routes import account, authentication
from roundcall.calendars import routes as calendar_routes
from roundcall.core import health
from roundcall.entries.routes import blocks, check_in, dashboard, entries, teams
from roundcall.entries.routes import export as entry_export
from roundcall.events.routes import events, organizers, share_page, templates
from roundcall.matches.routes import brackets, groups, matches, page_assets
from roundcall.matches.routes import export as result_export
from roundcall.messages import routes as message_routes
from roundcall.notifications import routes as notification_routes
from roundcall.reports import routes as report_routes
from roundcall.stats import routes as stats_routes

BLUEPRINTS = [
    health.blueprint,
    # Events
    events.blueprint,
    organizers.blueprint,
    templates.blueprint,
    share_page.blueprint,
    # Notifications and calendars
    notification_routes.blueprint,
    calendar_routes.blueprint,
    # Entries
    entries.blueprint,
    teams.blueprint,
    check_in.blueprint,
    blocks.blueprint,
    dashboard.blueprint,
    entry_export.blueprint,
    # Matches
    groups.blueprint,
    brackets.blueprint,
    matches.blueprint,
    result_export.blueprint,
    page_assets.blueprint,
    # Messages and reports
    message_routes.blueprint,
    report_routes.blueprint,
    # Accounts
    authentication.blueprint,
    account.blueprint,
    stats_routes.blueprint,
]
