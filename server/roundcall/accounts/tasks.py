from celery import shared_task

from roundcall.accounts.operations import profile, sessions


@shared_task
def delete_expired_credentials() -> None:
    sessions.delete_expired_credentials()


@shared_task
def delete_orphaned_avatars() -> None:
    profile.delete_orphaned_avatars()
