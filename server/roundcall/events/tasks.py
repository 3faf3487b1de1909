from celery import shared_task

from roundcall.events.operations import lifecycle, organizers, series


@shared_task
def store_due_statuses() -> None:
    lifecycle.store_due_statuses()


@shared_task
def continue_due_series() -> None:
    series.continue_due_series()


@shared_task
def delete_expired_invitations() -> None:
    organizers.delete_expired_invitations()
