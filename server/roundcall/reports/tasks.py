from celery import shared_task

from roundcall.reports.operations import erasure, escalation


@shared_task
def escalate_unreviewable_reports() -> None:
    escalation.escalate_unreviewable_reports()


@shared_task
def email_operator_reports() -> None:
    escalation.email_operator_reports()


@shared_task
def delete_orphaned_evidence() -> None:
    erasure.delete_orphaned_evidence()
