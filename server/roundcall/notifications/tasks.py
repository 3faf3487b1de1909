from celery import shared_task

from roundcall.notifications.operations import emails, inbox, reminders


@shared_task
def send_due_emails() -> None:
    emails.send_due_emails()


@shared_task
def send_due_reminders() -> None:
    reminders.send_due_reminders()


@shared_task
def delete_expired_notifications() -> None:
    inbox.delete_expired_notifications()
