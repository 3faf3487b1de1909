"""The Celery application: `celery -A roundcall.worker worker --beat`.

Every task polls PostgreSQL for due work, so a lost or late message loses nothing.
"""

from datetime import timedelta
from typing import Any

from celery import Celery, Task

from roundcall import create_app
from roundcall.accounts import tasks as account_tasks
from roundcall.events import tasks as event_tasks
from roundcall.notifications import tasks as notification_tasks
from roundcall.reports import tasks as report_tasks

TASK_INTERVALS = [
    # Events
    (event_tasks.store_due_statuses, timedelta(seconds=15)),
    (event_tasks.continue_due_series, timedelta(seconds=30)),
    (event_tasks.delete_expired_invitations, timedelta(hours=6)),
    # Notifications
    (notification_tasks.send_due_emails, timedelta(seconds=10)),
    (notification_tasks.send_due_reminders, timedelta(seconds=15)),
    (notification_tasks.delete_expired_notifications, timedelta(hours=6)),
    # Reports
    (report_tasks.email_operator_reports, timedelta(seconds=10)),
    (report_tasks.escalate_unreviewable_reports, timedelta(minutes=5)),
    (report_tasks.delete_orphaned_evidence, timedelta(hours=6)),
    # Accounts
    (account_tasks.delete_expired_credentials, timedelta(minutes=10)),
    (account_tasks.delete_orphaned_avatars, timedelta(hours=6)),
]

flask_app = create_app()


class AppContextTask(Task):  # type: ignore[type-arg]
    def __call__(self, *args: Any, **kwargs: Any) -> Any:
        with flask_app.app_context():
            return self.run(*args, **kwargs)


app = Celery("roundcall", task_cls=AppContextTask)
app.conf.update(
    broker_url=flask_app.config["REDIS_URL"],
    broker_transport_options={"global_keyprefix": f"{flask_app.config['REDIS_NAMESPACE']}:"},
    broker_connection_max_retries=None,
    task_ignore_result=True,
    worker_concurrency=2,
)
app.set_default()
for task, interval in TASK_INTERVALS:
    # A run that has waited a whole interval is dropped, because the next run replaces it.
    seconds = interval.total_seconds()
    app.add_periodic_task(seconds, task.s(), name=task.name, expires=seconds)
